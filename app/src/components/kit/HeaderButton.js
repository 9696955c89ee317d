import { Button } from './Button';
import { IconButton } from './IconButton';
import { useIsTextLarge } from './useIsTextLarge';

/** An action beside a screen's title. Large text leaves room only for its icon. */
export function HeaderButton({ title, kind = 'quiet', ...props }) {
  return useIsTextLarge() ? (
    <IconButton label={title} color="forest" {...props} />
  ) : (
    <Button isSmall kind={kind} title={title} {...props} />
  );
}
