import { View } from 'react-native';
import { formatRupeesShort } from '#domain/basics/rupees.js';
import { BAND, BAND_FIGURES, positionOnBand } from '#domain/estimates/band.js';
import { shadows } from '../../constants/theme';
import { Text } from '../kit';

/** The band that holds eight in ten asking prices, with a dot at `price` if there is one. */
export function MarketChart({ market, price }) {
  const position = price && positionOnBand(price, market);
  return (
    <View className="gap-1.5">
      {Boolean(price) && (
        <View className="flex-row">
          <View style={{ flexGrow: position }} />
          <View className="rounded-full bg-ink px-2.5 py-0.5">
            <Text variant="caption" weight="semibold" color="white">
              {formatRupeesShort(price)}
            </Text>
          </View>
          <View style={{ flexGrow: 100 - position }} />
        </View>
      )}
      <View aria-hidden className="h-5 justify-center">
        <View className="h-2.5 rounded-full bg-fill">
          <View
            className="h-full rounded-full bg-brand/40"
            style={{ marginLeft: `${BAND.start}%`, width: `${BAND.width}%` }}
          />
        </View>
        <View className="absolute left-1/2 -ml-0.5 h-5 w-1 rounded-full bg-forest" />
        {Boolean(price) && (
          <View
            className="absolute -ml-2.5 h-5 w-5 rounded-full border-[3px] border-white bg-ink"
            style={[shadows.floating, { left: `${position}%` }]}
          />
        )}
      </View>
      <View className="flex-row">
        {Object.entries(BAND_FIGURES).map(([key, title]) => (
          <View key={key} accessible className="flex-1 items-center">
            <Text variant="label" color={key === 'mid' ? 'forest' : 'label'}>
              {formatRupeesShort(market[key])}
            </Text>
            <Text variant="caption" color="muted">
              {title}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
