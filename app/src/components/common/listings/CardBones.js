import { View } from 'react-native';
import { Bone } from '../../kit';

/** Three cards' worth of a Skeleton. */
export const CardBones = ({ photoClassName, className = '' }) =>
  [1, 2, 3].map((card) => (
    <View key={card} className={`gap-2.5 ${className}`}>
      <Bone className={`w-full rounded-[25px] ${photoClassName}`} />
      <Bone className="h-4 w-2/5 rounded-lg" />
      <Bone className="h-3.5 w-4/5 rounded-lg" />
      <Bone className="h-3.5 w-3/5 rounded-lg" />
    </View>
  ));
