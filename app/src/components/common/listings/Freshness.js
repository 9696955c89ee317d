import { DAY, formatAge } from '#domain/basics/time.js';
import { serverNow } from '../../../services/serverClock';
import { Text } from '../../kit';

export function Freshness({ confirmedAt }) {
  const now = serverNow();
  return (
    <Text variant="caption" color={now - new Date(confirmedAt) < DAY ? 'good' : 'muted'}>
      Confirmed {formatAge(confirmedAt, now)}
    </Text>
  );
}
