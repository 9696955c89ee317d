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
        <Text variant="caption" color="muted" aria-live="polite">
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
  const { currentData, isFetching, isError } = useCountQuery(search ?? skipToken);
  const counts = search && isCurrent && !isFetching && !isError ? currentData : undefined;
  return (
    <Actions
      found={counts && foundText(search, counts.total)}
      leftOut={counts?.unstated > 0 && unstatedText(counts.unstated)}
      {...handlers}
    />
  );
}
