import { useState } from 'react';
import { View } from 'react-native';
import { CITY_NAMES } from '#domain/basics/cities.js';
import { formatDate } from '#domain/basics/time.js';
import { CsvButton } from '../../components/figures/CsvButton';
import { EmptySearches } from '../../components/figures/EmptySearches';
import { FigureCharts } from '../../components/figures/FigureCharts';
import { Body, Chips, IconButton, QueryView, Screen, Text } from '../../components/kit';
import { useFiguresQuery } from '../../redux/api/statsApi';

const ALL = 'all';
const CITIES = { [ALL]: 'All cities', ...CITY_NAMES };
const WEEKS_IN_CSV = '52';

function Weeks({ weeks, cityId, weeksBack, onWeeksBack }) {
  const marked = weeks.length - 1 - weeksBack;
  const { week } = weeks[marked];
  return (
    <Body>
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <View className="max-w-full flex-row items-center">
          <IconButton
            icon="chevron-left"
            label="Earlier week"
            isRepeatable
            disabled={marked === 0}
            onPress={() => onWeeksBack(weeksBack + 1)}
          />
          <Text
            variant="row"
            weight="semibold"
            aria-live="polite"
            className="min-w-[180px] shrink text-center"
          >
            {weeksBack === 0 ? 'This week so far' : `Week from ${formatDate(week)}`}
          </Text>
          <IconButton
            icon="chevron-right"
            label="Later week"
            isRepeatable
            disabled={weeksBack === 0}
            onPress={() => onWeeksBack(weeksBack - 1)}
          />
        </View>
        <CsvButton
          name="figures.csv"
          title="Export a year (CSV)"
          params={{ cityId, weeks: WEEKS_IN_CSV }}
        />
      </View>
      <FigureCharts weeks={weeks} marked={marked} isOneCity={Boolean(cityId)} />
      <EmptySearches cityId={cityId} week={week} />
    </Body>
  );
}

export function FiguresScreen() {
  const [city, setCity] = useState(ALL);
  const [weeksBack, setWeeksBack] = useState(0);
  const cityId = city === ALL ? undefined : city;
  return (
    <Screen title="Figures" width="wide">
      <Chips scrolls label="City" options={CITIES} value={city} onChange={setCity} />
      <QueryView query={useFiguresQuery({ cityId })}>
        {({ items }) => (
          <Weeks weeks={items} {...{ cityId, weeksBack }} onWeeksBack={setWeeksBack} />
        )}
      </QueryView>
    </Screen>
  );
}
