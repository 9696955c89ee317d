import { View } from 'react-native';
import { CITY_NAMES } from '#domain/basics/cities.js';
import {
  inCity,
  settledOn,
  withMaintenanceCounted,
  withoutChip,
} from '#domain/search/search-box.js';
import { Button, Icon, Notice, Text, Touchable } from '../kit';
import { SearchChips } from '../search/SearchChips';

function Offer({ icon, title, onPress }) {
  return (
    <Touchable label={title} onPress={onPress} className="flex-row items-center gap-2">
      <Icon name={icon} size={16} color="forest" />
      <Text variant="label" color="forest" className="shrink">
        {title}
      </Text>
    </Touchable>
  );
}

function Problem({ message, cityId, onGo }) {
  return (
    <View role="alert" className="gap-2 py-1">
      <Notice tone={cityId ? 'info' : 'waiting'}>{message}</Notice>
      {cityId && (
        <Button
          kind="secondary"
          isSmall
          title={`Search in ${CITY_NAMES[cityId]}`}
          onPress={() => onGo(cityId)}
        />
      )}
    </View>
  );
}

/** What the box makes of its words: chips, what it left out and why, and what it offers instead. */
export function Understood({ box, reading, onChange, onEditPlaces }) {
  const { search, offers, problems } = reading;
  // The notice of another city names its words itself.
  const isElsewhere = (words) => problems.some(({ typed, cityId }) => cityId && typed === words);
  const unused = reading.unused.filter((words) => !isElsewhere(words));
  const withMaintenance = withMaintenanceCounted(search);
  return (
    <View>
      <View className="flex-row flex-wrap gap-x-2">
        <SearchChips
          search={search}
          onRemove={(chip) => onChange(withoutChip(box, chip))}
          onEditPlaces={onEditPlaces}
        />
      </View>
      {unused.length > 0 && (
        <Text color="muted" className="py-1.5">{`Not used: “${unused.join('”, “')}”`}</Text>
      )}
      {problems.map((problem, index) => (
        <Problem key={index} {...problem} onGo={(cityId) => onChange(inCity(box, cityId))} />
      ))}
      {offers
        // The suggestions beneath complete a half-typed name.
        .filter(({ isCompletion }) => !isCompletion)
        .map(({ name, text }) => (
          <Offer
            key={text}
            icon="help-circle"
            title={`Did you mean ${name}?`}
            onPress={() => onChange({ ...box, text })}
          />
        ))}
      {withMaintenance && (
        <Offer
          icon="plus"
          title="Count maintenance in this budget"
          onPress={() => onChange(settledOn(box, withMaintenance))}
        />
      )}
    </View>
  );
}
