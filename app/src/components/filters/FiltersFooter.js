import { skipToken } from '@reduxjs/toolkit/query';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { filterFormSchema } from '#domain/search/filter-form.js';
import { foundText, unstatedText } from '#domain/search/wording.js';
import { useCountQuery } from '../../redux/api/searchApi';
import { Button, Text } from '../kit';
import { useSettledValues } from './useSettledValues';

const Actions = memo(function Actions({ found, leftOut, onReset, onApply }) {
  return (
    <>
      {leftOut && (
        // While a new count is awaited the last keeps its room, or the fields would move under a finger.
        <Text
          variant="caption"
          color="muted"
          aria-hidden={!found}
          className={found ? '' : 'opacity-0'}
        >
          {leftOut}
        </Text>
      )}
      <View className="flex-row gap-2">
        <Button kind="quiet" title="Reset" onPress={onReset} />
        <Button title={found ? `Apply · ${found}` : 'Apply'} className="flex-1" onPress={onApply} />
      </View>
    </>
  );
});

/** Reset and Apply. A count shows only while it is the server's answer to what the sheet holds. */
export function FiltersFooter({ control, ...handlers }) {
  const { settled, isCurrent } = useSettledValues(control);
  const search = useMemo(() => filterFormSchema.safeParse(settled).data, [settled]);
  const { data, currentData, isFetching, isError } = useCountQuery(search ?? skipToken);
  const counts = search && isCurrent && !isFetching && !isError ? currentData : undefined;
  return (
    <Actions
      found={counts && foundText(search, counts.total)}
      leftOut={data?.unstated > 0 && unstatedText(data.unstated)}
      {...handlers}
    />
  );
}
