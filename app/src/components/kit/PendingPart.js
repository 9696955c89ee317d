import { View } from 'react-native';
import { RetryButton } from './RetryButton';
import { Bone, Skeleton } from './Skeleton';
import { Text } from './Text';

const BLOCK = <Bone className="h-36 rounded-[20px]" />;

/** Stands in for one part of a page, which `name` names, while the rest of it stays of use. */
export function PendingPart({ name, query, bones = BLOCK }) {
  if (!query.isError || query.isFetching || query.currentData) {
    return (
      <View className="-m-4">
        <Skeleton>{bones}</Skeleton>
      </View>
    );
  }
  const fate =
    query.error.code === 'offline' ? 'will load when you are back online' : 'did not load';
  return (
    <View className="flex-row items-center gap-2 rounded-[20px] bg-wash py-3 pl-4">
      <Text color="muted" className="flex-1">{`${name} ${fate}.`}</Text>
      <RetryButton query={query} />
    </View>
  );
}
