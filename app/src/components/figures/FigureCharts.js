import { View } from 'react-native';
import { formatDayAndMonth } from '#domain/basics/time.js';
import { CHARTS } from '#domain/figures/figures.js';
import { BarChart, Card, Figure, Text, useWidthClass } from '../kit';

const WIDTHS = { phone: 'w-full', tablet: 'w-1/2', laptop: 'w-1/4' };

function FigureCard({ chart: { title, valueOf, format, detail }, weeks, marked }) {
  const value = valueOf(weeks[marked]);
  const bars = weeks.map((week) => ({ name: formatDayAndMonth(week.week), value: valueOf(week) }));
  return (
    <Card isOutlined className="grow justify-between">
      <View>
        <Text variant="label" color="label" role="heading" aria-level={2}>
          {title}
        </Text>
        <Figure>{value === null ? '–' : format(value)}</Figure>
        <Text variant="caption" color="muted">
          {value === null ? 'No figure for this week' : detail(weeks[marked])}
        </Text>
      </View>
      <BarChart label={`${title}, by week`} {...{ bars, format, marked }} />
    </Card>
  );
}

/** Each figure for the `marked` week, above its chart of them all. */
export function FigureCharts({ weeks, marked, isOneCity }) {
  const width = WIDTHS[useWidthClass()];
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {CHARTS.filter(({ isForAllCities }) => !(isForAllCities && isOneCity)).map((chart) => (
        <View key={chart.title} className={`${width} p-1.5`}>
          <FigureCard {...{ chart, weeks, marked }} />
        </View>
      ))}
    </View>
  );
}
