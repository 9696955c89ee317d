import { View } from 'react-native';
import { Bone, Skeleton } from './Skeleton';

/** One thing's page: its status and title, a card, and lines of facts. */
export const DetailSkeleton = () => (
  <Skeleton>
    <View className="gap-3">
      <Bone className="h-6 w-24 rounded-full" />
      <Bone className="h-7 w-3/4 rounded-lg" />
    </View>
    <Bone className="h-36 rounded-[20px]" />
    {[1, 2, 3, 4].map((line) => (
      <View key={line} className="flex-row justify-between">
        <Bone className="h-4 w-1/4 rounded-lg" />
        <Bone className="h-4 w-1/3 rounded-lg" />
      </View>
    ))}
  </Skeleton>
);

export const FormSkeleton = () => (
  <Skeleton>
    {[1, 2, 3, 4].map((field) => (
      <View key={field} className="gap-2.5">
        <Bone className="h-4 w-1/3 rounded-lg" />
        <Bone className="h-[52px] rounded-xl" />
      </View>
    ))}
  </Skeleton>
);

export const CardsSkeleton = () => (
  <Skeleton>
    <View className="-mt-2 gap-3">
      {[1, 2, 3].map((card) => (
        <Bone key={card} className="h-32 rounded-[20px]" />
      ))}
    </View>
  </Skeleton>
);
