import { Text } from './Text';
import { useIsTextLarge } from './useIsTextLarge';

/** A page's one big number. In large text it starts smaller, so that lakhs still fit on a line. */
export function Figure(props) {
  return <Text variant={useIsTextLarge() ? 'section' : 'display'} weight="bold" {...props} />;
}
