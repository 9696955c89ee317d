import { useMemo } from 'react';
import { findSaved } from '#domain/search/saved.js';
import {
  useRemoveSavedSearchMutation,
  useSaveSearchMutation,
  useSavedSearchesQuery,
} from '../../redux/api/savedSearchesApi';
import { withToast } from '../../services/toasts';
import { SideChip } from '../kit';

/** Saves a search, or removes it if it is saved. */
export function SaveSearchButton({ search }) {
  // MainTabs has asked for these, so that a results page makes no call but its own.
  const { data } = useSavedSearchesQuery(undefined, { refetchOnMountOrArgChange: false });
  const [save, saving] = useSaveSearchMutation();
  const [remove, removing] = useRemoveSavedSearchMutation();
  const saved = useMemo(() => data && findSaved(data.items, search), [data, search]);

  const toggle = () =>
    saved
      ? withToast(remove(saved.id), 'Saved search removed')
      : withToast(save({ filters: search }), 'Saved. New matches will reach your inbox.');

  return (
    <SideChip
      writes
      icon={saved ? 'check' : 'bell'}
      title={saved ? 'Saved' : 'Save search'}
      label={saved ? 'Saved. Remove this search' : 'Save search'}
      isSelected={Boolean(saved)}
      disabled={saving.isLoading || removing.isLoading}
      onPress={toggle}
    />
  );
}
