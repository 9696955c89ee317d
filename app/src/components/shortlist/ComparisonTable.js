import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { Body, Photo, Text, Touchable } from '../kit';
import { comparisonRows } from './comparisonRows';

function Heads({ listings }) {
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-2 border-b border-line px-4 pb-3 pt-1">
      {listings.map(({ id, title, photo, locality }) => (
        <Touchable
          key={id}
          className="flex-1 gap-1.5"
          onPress={() => navigation.navigate('ListingDetail', { id })}
        >
          <Photo url={photo} className="h-20 rounded-2xl" />
          <View>
            <Text variant="label" numberOfLines={1}>
              {locality}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={2}>
              {title}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

function Cell({ text, isBest }) {
  return (
    <View className="flex-1 items-start">
      {isBest ? (
        <View className="-mx-1.5 rounded-lg bg-goodTint px-1.5">
          <Text variant="label" color="good">
            {text}
          </Text>
        </View>
      ) : (
        <Text weight="medium" color={text ? 'ink' : 'muted'}>
          {text || '–'}
        </Text>
      )}
    </View>
  );
}

/** Listings in columns, under photos that stay in view. */
export function ComparisonTable({ listings }) {
  const rows = comparisonRows(listings, useNow());
  return (
    <>
      <Heads listings={listings} />
      <Body>
        <View className="gap-3">
          {rows.map(({ label, cells }) => (
            <View key={label} accessible className="gap-1 border-b border-fill pb-3">
              <Text variant="caption" color="muted">
                {label}
              </Text>
              <View className="flex-row gap-2">
                {cells.map((cell, column) => (
                  <Cell key={listings[column].id} {...cell} />
                ))}
              </View>
            </View>
          ))}
          <Text variant="caption" color="muted">
            Green marks the lowest costs and the largest area.
          </Text>
        </View>
      </Body>
    </>
  );
}
