import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { withoutFilters } from '#domain/search/changes.js';
import { sortsFor } from '#domain/search/filters.js';
import { totalText } from '#domain/search/wording.js';
import { itemsOf } from '../../redux/api/api';
import { compactViewChosen, selectIsCompact } from '../../redux/slices/browsingSlice';
import { CompactCard, CompactCardsSkeleton } from '../common/listings/CompactCard';
import { StraightLines } from '../common/listings/Distances';
import { LargeCard, LargeCardsSkeleton } from '../common/listings/LargeCard';
import { Chips, IconButton, Notice, PagedList, Text, useCardColumns } from '../kit';
import { SaveSearchButton } from '../saved-searches/SaveSearchButton';
import { SaveSearchCard } from '../saved-searches/SaveSearchCard';
import { useChosenIds } from '../search-map/Pairing';
import { ShareSearchButton } from '../sharing/ShareSearchButton';
import { LeftOut } from './LeftOut';
import { MoreForMembers } from './MoreForMembers';
import { NextDoor } from './NextDoor';
import { PairedCard } from './PairedCard';
import { WaysOut } from './WaysOut';

const cardsOf = (Card, Skeleton) => ({
  Skeleton,
  alone: ({ item }) => <Card listing={item} />,
  paired: ({ item }) => (
    <PairedCard listing={item}>
      <Card listing={item} />
    </PairedCard>
  ),
});

const LARGE = cardsOf(LargeCard, LargeCardsSkeleton);
const COMPACT = cardsOf(CompactCard, CompactCardsSkeleton);

function ViewSwitch() {
  const dispatch = useDispatch();
  const isCompact = useSelector(selectIsCompact);
  return (
    <IconButton
      isRaised
      icon={isCompact ? 'view-agenda-outline' : 'list'}
      label={isCompact ? 'Show large cards' : 'Show compact cards'}
      onPress={() => dispatch(compactViewChosen(!isCompact))}
    />
  );
}

const totalOf = (query) => query.currentData?.pages[0].total;

function Summary({ search, query, onChange }) {
  const total = totalOf(query);
  if (total === 0 || (!total && query.isError)) return null;
  return (
    <View className="gap-1 pb-1 pt-4">
      <View className="flex-row items-center gap-3 px-4">
        <View className="flex-1">
          <Text variant="heading" role="heading" aria-level={1} aria-live="polite">
            {total ? totalText(search, total) : 'Searching…'}
          </Text>
          <StraightLines />
        </View>
        <SaveSearchButton search={search} />
      </View>
      <View className="flex-row items-center gap-2 pr-4">
        <View className="flex-1">
          <Chips
            scrolls
            label="Sort by"
            options={sortsFor(search)}
            value={search.sort ?? 'newest'}
            onChange={(sort) => onChange({ ...search, sort })}
          />
        </View>
        <ShareSearchButton search={search} />
        <ViewSwitch />
      </View>
      <LeftOut search={search} className="px-4" />
      {total > 0 && <NextDoor {...{ search, total, onChange }} className="px-4 py-1" />}
      {query.isInEarlierOrder && (
        <View className="px-4 py-1">
          <Notice>This order has not loaded yet, so the results are as they were.</Notice>
        </View>
      )}
    </View>
  );
}

/** Beneath the empty message, and drawn up into its padding. */
const WhatNext = ({ search, onChange }) => (
  <View className="-mt-12 w-full max-w-[720px] gap-4 self-center px-4">
    <LeftOut search={search} className="text-center" />
    <NextDoor search={search} total={0} onChange={onChange} />
    <WaysOut search={search} onChange={onChange} />
    <SaveSearchCard search={search} />
  </View>
);

/** Brings the card of the pin that is opened into view, if the list has come to it. */
function useChosenInView(list, query) {
  const ids = useChosenIds();
  const show = useEffectEvent(() => {
    const index = itemsOf(query.currentData).findIndex(({ id }) => ids.includes(id));
    if (index >= 0) list.current.scrollToIndex({ index, viewPosition: 0.5 });
  });
  useEffect(() => {
    if (ids.length > 0) show();
  }, [ids]);
}

/** @param {{ width: number, isPaired: boolean }} props Its pane's width, and whether the map is beside it. */
export function ResultsList({ search, query, onChange, width, isPaired }) {
  const list = useRef(null);
  const cards = useSelector(selectIsCompact) ? COMPACT : LARGE;
  const columns = useCardColumns(width);
  useChosenInView(list, query);
  // A search that is opened again, as from Saved searches, has its new matches at the top.
  useEffect(() => void list.current?.scrollToTop(), [search]);
  return (
    <PagedList
      ref={list}
      // Other filters start from the top. Another order is chosen there, and keeps its chip in view.
      key={JSON.stringify({ ...search, sort: undefined })}
      query={query}
      columns={columns}
      renderItem={isPaired ? cards.paired : cards.alone}
      skeleton={<cards.Skeleton columns={columns} />}
      header={<Summary {...{ search, query, onChange }} />}
      empty={{
        icon: 'home-search-outline',
        title: 'No properties match; widen budget or area',
        action: { title: 'Reset filters', onPress: () => onChange(withoutFilters(search)) },
      }}
      {...(query.isCutShort && { ListFooterComponent: <MoreForMembers /> })}
      {...(totalOf(query) === 0 && { ListFooterComponent: <WhatNext {...{ search, onChange }} /> })}
    />
  );
}
