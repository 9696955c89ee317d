import { View } from 'react-native';
import { CITY_NAMES } from '#domain/basics/cities.js';
import { groupDigits } from '#domain/basics/words.js';
import { useEmptySearchesQuery } from '../../redux/api/statsApi';
import { PendingPart, Row, Section, Text } from '../kit';
import { CsvButton } from './CsvButton';

/** @param {{ week: string, cityId?: string }} params */
export function EmptySearches(params) {
  const query = useEmptySearchesQuery(params);
  const searches = query.currentData?.items;
  const csv = <CsvButton name="empty-searches.csv" title="Export searches (CSV)" params={params} />;
  return (
    <Section title="What people could not find" action={searches?.length > 0 && csv}>
      {!searches && <PendingPart query={query} name="The searches" />}
      {searches?.length === 0 && <Text color="muted">No search came up empty that week.</Text>}
      <View>
        {searches?.map(({ cityId, place, wanted, count }, index) => (
          <Row
            key={index}
            title={params.cityId ? place : `${CITY_NAMES[cityId]} · ${place}`}
            detail={wanted}
            trailing={<Text variant="label">{`${groupDigits(count)}×`}</Text>}
          />
        ))}
      </View>
    </Section>
  );
}
