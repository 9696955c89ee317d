import { useStaffActivityInfiniteQuery } from '../../../redux/api/staffApi';
import { PagedSection } from '../../kit';
import { ActivityRow } from './ActivityRow';

/** Who did what to one item, as a section of its page. It draws nothing until somebody has acted. */
export function StaffHistory({ itemId }) {
  return (
    <PagedSection title="Who did what" query={useStaffActivityInfiniteQuery({ itemId })}>
      {(entry) => <ActivityRow key={entry.id} entry={entry} />}
    </PagedSection>
  );
}
