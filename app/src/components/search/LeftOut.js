import { skipToken } from '@reduxjs/toolkit/query';
import { FACT_FILTERS } from '#domain/search/fact-filters.js';
import { queryOf } from '#domain/search/filters.js';
import { unstatedText } from '#domain/search/wording.js';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useCountQuery } from '../../redux/api/searchApi';
import { Text } from '../kit';

const mayLeaveOut = (search) =>
  FACT_FILTERS.some(
    ({ leavesOutUnstated, names }) => leavesOutUnstated && names.some((name) => search[name]),
  );

/** How many listings a search leaves out only because they say nothing of a filtered fact. */
export function LeftOut({ search, className }) {
  const query = useCountQuery(mayLeaveOut(search) ? queryOf({ ...search, sort: null }) : skipToken);
  useRefreshOnReturn(query);
  const unstated = query.currentData?.unstated;
  if (!unstated) return null;
  return (
    <Text variant="caption" color="muted" className={className}>
      {unstatedText(unstated)}
    </Text>
  );
}
