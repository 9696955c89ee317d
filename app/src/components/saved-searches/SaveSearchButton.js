import { useMemo } from 'react';
import { findSaved } from '#domain/search/saved.js';
import { useSaveSearchMutation, useSavedSearchesQuery } from '../../redux/api/savedSearchesApi';
import { withToast } from '../../services/toasts';
import { SideChip } from '../kit';
import { useRemoveSearch } from './useRemoveSearch';

/** Saves a search, or removes it if it is saved. */
export function SaveSearchButton({ search }) {
  // MainTabs has asked for these, so that a results page makes no call but its own.
  const { data } = useSavedSearchesQuery(undefined, { refetchOnMountOrArgChange: false });
  const [save, saving] = useSaveSearchMutation();
  const [remove, isRemoving] = useRemoveSearch();
  const saved = useMemo(() => data && findSaved(data.items, search), [data, search]);

  const toggle = () =>
    saved
      ? remove(saved)
      : withToast(save({ filters: search }), 'Saved. New matches will reach your inbox.');

  return (
    <SideChip
      writes
      icon={saved ? 'check' : 'bell'}
      title={saved ? 'Saved' : 'Save search'}
      label={saved ? 'Saved. Remove this search' : 'Save search'}
      isSelected={Boolean(saved)}
      disabled={saving.isLoading || isRemoving}
      onPress={toggle}
    />
  );
}
