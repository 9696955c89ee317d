import { useRetry } from '../../hooks/useRetry';
import { Button } from './Button';

/** @param {{ query: object }} props Also takes Button's. */
export function RetryButton({ query, ...buttonProps }) {
  return <Button kind="quiet" isSmall title="Retry" onPress={useRetry(query)} {...buttonProps} />;
}
