import { View } from 'react-native';
import { Card, Text } from '../kit';
import { SaveSearchButton } from './SaveSearchButton';

/** For a search that finds nothing yet. */
export function SaveSearchCard({ search }) {
  return (
    <Card isOutlined className="-mt-8 mx-4 flex-row items-center">
      <View className="flex-1 gap-0.5">
        <Text variant="label">Happy to wait?</Text>
        <Text color="muted">We can tell you when one is listed.</Text>
      </View>
      <SaveSearchButton search={search} />
    </Card>
  );
}
