import { View } from 'react-native';
import { Icon } from './Icon';
import { StepCircle } from './Steps';
import { Text } from './Text';

const Stop = () => (
  <View className="h-8 w-8 items-center justify-center rounded-full bg-badTint">
    <Icon name="x" size={16} color="bad" />
  </View>
);

function spokenState({ isDone, isCurrent, isStopped }) {
  if (isStopped) return undefined;
  if (isDone) return 'done';
  return isCurrent ? 'next' : 'to come';
}

/**
 * Steps from top to bottom. One that `isStopped` marks where the journey ended early.
 * @param {{ steps: Array<{ title: string, detail?: string, isDone?: boolean, isCurrent?: boolean,
 *   isStopped?: boolean }> }} props
 */
export function Timeline({ steps }) {
  return (
    <View role="list">
      {steps.map((step, index) => {
        const { title, detail, isDone, isCurrent, isStopped } = step;
        const next = steps[index + 1];
        return (
          <View
            key={title}
            accessible
            role="listitem"
            aria-label={[title, spokenState(step), detail].filter(Boolean).join(', ')}
            className="flex-row gap-3"
          >
            <View className="items-center">
              {isStopped ? <Stop /> : <StepCircle number={index + 1} {...{ isDone, isCurrent }} />}
              {next && <View className={`w-0.5 flex-1 ${isDone ? 'bg-brand' : 'bg-line'}`} />}
            </View>
            <View className={`flex-1 pt-[5px] ${next ? 'pb-5' : ''}`}>
              <Text variant="row" color={isDone || isCurrent || isStopped ? 'ink' : 'muted'}>
                {title}
              </Text>
              {Boolean(detail) && <Text color="muted">{detail}</Text>}
            </View>
          </View>
        );
      })}
    </View>
  );
}
