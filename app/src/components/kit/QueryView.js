import { useRetry } from '../../hooks/useRetry';
import { isWithdrawn } from '../../redux/api/request';
import { Failure } from './Failure';
import { Skeleton } from './Skeleton';
import { DetailSkeleton } from './skeletons';
import { StaleNote } from './StaleNote';

/** A query's data, unless the server has since said that it is gone or not ours. */
export const shownData = ({ currentData, error }) => (isWithdrawn(error) ? undefined : currentData);

/** What stands in for a query that has no data: its failure, or a skeleton. */
export function Pending({ query, skeleton = <Skeleton /> }) {
  const retry = useRetry(query);
  return query.isError && !query.isFetching ? (
    <Failure error={query.error} onRetry={retry} />
  ) : (
    skeleton
  );
}

/** Gives a query its loading, failed and offline states. `children` draws its data. */
export function QueryView({ query, skeleton = <DetailSkeleton />, children }) {
  const data = shownData(query);
  if (data === undefined) return <Pending query={query} skeleton={skeleton} />;
  return (
    <>
      <StaleNote query={query} />
      {children(data)}
    </>
  );
}
