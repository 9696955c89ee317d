import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useLastPlaces } from '../../hooks/usePlaces';
import {
  Body,
  Photo,
  Row,
  StepCircle,
  Text,
  Touchable,
  useIsTextLarge,
  useWidthClass,
} from '../kit';
import { comparisonRows } from './comparisonRows';

function Heads({ listings }) {
  const navigation = useNavigation();
  const photoHeight = useWidthClass() === 'phone' ? 'h-20' : 'h-36';
  return (
    <View className="flex-row gap-2 border-b border-line px-4 pb-3 pt-1">
      {listings.map(({ id, title, photo, photos, locality }) => (
        <Touchable
          key={id}
          className="flex-1 gap-1.5"
          onPress={() => navigation.navigate('ListingDetail', { id })}
        >
          <Photo url={photo ?? photos?.[0]} className={`${photoHeight} rounded-2xl`} />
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

function Value({ text, isBest }) {
  return isBest ? (
    <View className="-mx-1.5 shrink rounded-lg bg-goodTint px-1.5">
      <Text variant="label" color="good">
        {text}
      </Text>
    </View>
  ) : (
    <Text weight="medium" color={text ? 'ink' : 'muted'} className="shrink">
      {text || '–'}
    </Text>
  );
}

const Columns = ({ cells }) => (
  <View className="flex-row gap-2">
    {cells.map((cell, index) => (
      <View key={index} className="flex-1 items-start pr-1">
        <Value {...cell} />
      </View>
    ))}
  </View>
);

function NumberedHeads({ listings }) {
  const navigation = useNavigation();
  return listings.map(({ id, title }, index) => (
    <Row
      key={id}
      leading={<StepCircle number={index + 1} />}
      title={title}
      trailing={null}
      onPress={() => navigation.navigate('ListingDetail', { id })}
    />
  ));
}

const NumberedLines = ({ cells }) =>
  cells.map((cell, index) => (
    <View key={index} className="flex-row items-center gap-4">
      <StepCircle number={index + 1} />
      <Value {...cell} />
    </View>
  ));

/**
 * Listings in columns, under photos that stay in view. Large text gets numbered lines instead. Any
 * `children` come before the first row.
 */
export function ComparisonTable({ listings, children }) {
  const places = useLastPlaces();
  const rows = comparisonRows(listings, useNow(), places);
  const isTextLarge = useIsTextLarge();
  const Values = isTextLarge ? NumberedLines : Columns;
  return (
    <>
      {!isTextLarge && <Heads listings={listings} />}
      <Body>
        {children}
        <View className="gap-3">
          {isTextLarge && <NumberedHeads listings={listings} />}
          {rows.map(({ label, cells }) => (
            <View key={label} accessible className="gap-1 border-b border-fill pb-3">
              <Text variant="caption" color="muted">
                {label}
              </Text>
              <Values cells={cells} />
            </View>
          ))}
          <Text variant="caption" color="muted">
            {places.length > 0
              ? 'Green marks the lowest costs, the largest area and the nearest to each place.'
              : 'Green marks the lowest costs and the largest area.'}
          </Text>
          {listings.some(({ centre }) => centre) && (
            <Text variant="caption" color="muted">
              Until you sign in, distances are from each locality’s centre.
            </Text>
          )}
        </View>
      </Body>
    </>
  );
}
