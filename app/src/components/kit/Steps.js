import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Icon } from './Icon';
import { Text } from './Text';
import { useIsTextLarge } from './useIsTextLarge';

export function StepCircle({ number, isDone, isCurrent }) {
  return (
    <View
      className={`h-8 w-8 items-center justify-center rounded-full ${isDone ? 'bg-brand' : isCurrent ? 'bg-pine' : 'bg-fill'}`}
    >
      {isDone ? (
        <Icon name="check" size={16} color="white" />
      ) : (
        <Text variant="label" color={isCurrent ? 'white' : 'muted'} allowFontScaling={false}>
          {number}
        </Text>
      )}
    </View>
  );
}

const Joint = ({ isShown, isPassed }) => (
  <View className={`h-0.5 flex-1 ${isShown ? (isPassed ? 'bg-brand' : 'bg-line') : ''}`} />
);

/** Joined circles over a stepped form, or one line in large text. `current` counts from 0. */
export function Steps({ titles, current }) {
  const progress = `Step ${current + 1} of ${titles.length}: ${titles[current]}`;
  if (useIsTextLarge()) {
    return (
      <Text variant="caption" weight="medium" color="forest" className="px-4 py-1">
        {progress}
      </Text>
    );
  }
  return (
    <View accessible role="img" aria-label={progress} className="flex-row px-2 py-2">
      {titles.map((title, index) => (
        <View key={title} className="flex-1 gap-1">
          <View className="flex-row items-center">
            <Joint isShown={index > 0} isPassed={index <= current} />
            <StepCircle number={index + 1} isDone={index < current} isCurrent={index === current} />
            <Joint isShown={index < titles.length - 1} isPassed={index < current} />
          </View>
          <Text
            variant="caption"
            weight="medium"
            color={index === current ? 'ink' : 'muted'}
            className="text-center"
          >
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
}

// Reanimated can stall an animation or put it back to its start, so every frame must be usable.
const SLIDE_IN = {
  animationName: {
    from: { transform: [{ translateX: 16 }] },
    to: { transform: [{ translateX: 0 }] },
  },
  animationDuration: 200,
  animationTimingFunction: 'ease-out',
};

/** One step's fields, sliding in when mounted. Key it by the step. */
export function StepContent({ children }) {
  const isStill = useReducedMotion();
  return <Animated.View style={[{ gap: 24 }, !isStill && SLIDE_IN]}>{children}</Animated.View>;
}
