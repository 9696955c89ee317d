import { View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from './Button';
import { Text } from './Text';
import { useHasKeys, useKey } from './useKey';

/** A key's picture, where keys are heard. */
export function KeyCap({ name, isDimmed }) {
  if (!useHasKeys()) return null;
  return (
    <View
      aria-hidden
      className={`min-w-[22px] items-center rounded-md border px-1.5 ${isDimmed ? 'border-dashed border-outline bg-fill' : 'border-disabled bg-white'}`}
    >
      <Text variant="caption" weight="semibold" color={isDimmed ? 'muted' : 'ink'}>
        {name}
      </Text>
    </View>
  );
}

/**
 * A Button that a key presses too, and that shows its key.
 * @param {object} props Also takes Button's.
 * @param {string} props.shortcut As for `useKey`.
 * @param {(event: KeyboardEvent) => void} [props.onKey] In place of `onPress`, for the key.
 * @param {boolean} [props.isKeyReady] False shows that `onKey` would refuse just now.
 */
export function KeyButton({ shortcut, onKey, isKeyReady = true, ...props }) {
  const { disabled, isBusy, writes, onPress } = props;
  const isOnline = useIsOnline();
  const isOn = !disabled && !isBusy && (isOnline || !writes);
  const hasKeys = useHasKeys();
  const works = hasKeys && isOn && isKeyReady;
  useKey(shortcut, onKey ?? (() => onPress()), { isOn });
  return (
    <Button
      {...props}
      // Its words name it, since a label would have to repeat the key's picture.
      label={hasKeys ? undefined : props.title}
      aria-keyshortcuts={works ? shortcut : undefined}
      suffix={<KeyCap name={shortcut} isDimmed={!works} />}
    />
  );
}
