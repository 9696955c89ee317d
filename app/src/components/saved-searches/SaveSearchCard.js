import { View } from 'react-native';
import { Card, Text } from '../kit';
import { SaveSearchButton } from './SaveSearchButton';

/** For a search that finds nothing yet. */
export function SaveSearchCard({ search }) {
  return (
    <Card isOutlined>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label">Happy to wait?</Text>
        <SaveSearchButton search={search} />
        <Text color="muted" className="w-full">
          We can tell you when one is listed.
        </Text>
      </View>
    </Card>
  );
}
