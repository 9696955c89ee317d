import { isWithdrawn } from '../../redux/api/request';
import { EmptyState } from './EmptyState';

function describe({ code, status, message }) {
  if (code === 'offline') {
    return {
      icon: 'wifi-off',
      title: 'No connection',
      message: 'This will load by itself when you are back online.',
    };
  }
  if (status === 403)
    return { icon: 'lock', title: 'Not allowed', message: 'Your account cannot open this.' };
  if (status === 404) return { icon: 'compass', title: 'Not found', message };
  return { icon: 'alert-circle', title: 'That did not load', message };
}

/** @param {{ error: import('../../redux/api/request').Failure, onRetry: () => void }} props */
export function Failure({ error, onRetry }) {
  const canRetry = !isWithdrawn(error);
  return (
    <EmptyState
      {...describe(error)}
      footnote={error.reference}
      action={canRetry && { title: 'Retry', onPress: () => onRetry() }}
    />
  );
}
