import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { totalText, whatText } from '#domain/search/wording.js';
import { useDebounced } from '../../hooks/useDebounced';
import { useCountQuery } from '../../redux/api/searchApi';
import { Button } from '../kit';

const QUIET_MS = 250;

/** How many this very search finds, or nothing while that is not known. */
function useTotal(search) {
  const asked = JSON.stringify(search);
  const settled = useDebounced(asked, QUIET_MS, null);
  const { currentData, isSuccess, isFetching } = useCountQuery(
    useMemo(() => JSON.parse(settled) ?? skipToken, [settled]),
  );
  return settled === asked && isSuccess && !isFetching ? currentData?.total : undefined;
}

function titleOf(search, total) {
  if (total === undefined) return `Show ${whatText(search).toLowerCase()}`;
  return total === 0 ? 'No matches. See what is close' : `Show ${totalText(search, total)}`;
}

/** The box's main button. It works without its count, as when offline. */
export function ShowResults({ search, onPress }) {
  return <Button aria-live="polite" title={titleOf(search, useTotal(search))} onPress={onPress} />;
}
