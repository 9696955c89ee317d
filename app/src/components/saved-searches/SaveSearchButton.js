import { useMemo } from 'react';
import { findSaved } from '#domain/search/saved.js';
import { useAskToSignIn } from '../../hooks/useErrand';
import { useUser } from '../../hooks/useUser';
import { useSavedSearchesQuery } from '../../redux/api/savedSearchesApi';
import { SideChip } from '../kit';
import { useRemoveSearch } from './useRemoveSearch';
import { useSaveSearch } from './useSaveSearch';

/** Saves a search, or removes it if it is saved. */
export function SaveSearchButton({ search }) {
  const isGuest = !useUser();
  const askToSignIn = useAskToSignIn('saveSearch', search);
  // MemberServices has asked for these, so that a results page makes no call but its own.
  const { data } = useSavedSearchesQuery(undefined, {
    skip: isGuest,
    refetchOnMountOrArgChange: false,
  });
  const [save, isSaving] = useSaveSearch();
  const [remove, isRemoving] = useRemoveSearch();
  const saved = useMemo(() => data && findSaved(data.items, search), [data, search]);

  const toggle = () => (saved ? remove(saved) : save(search));

  return (
    <SideChip
      writes
      icon={saved ? 'check' : 'bell'}
      title={saved ? 'Saved' : 'Save search'}
      label={saved ? 'Saved. Remove this search' : 'Save search'}
      isSelected={Boolean(saved)}
      disabled={isSaving || isRemoving}
      onPress={isGuest ? askToSignIn : toggle}
    />
  );
}
