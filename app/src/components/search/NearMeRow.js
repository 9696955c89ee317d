import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { CITY_NAMES } from '#domain/cities.js';
import { pinProblem } from '#domain/listing-input.js';
import { nearbyBox } from '#domain/search-changes.js';
import { colors } from '../../constants/theme';
import { askForPosition } from '../../services/location';
import { Avatar, FieldError, Row } from '../kit';

export function NearMeRow({ cityId, onFound }) {
  const [isLocating, setIsLocating] = useState(false);
  const [problem, setProblem] = useState(null);

  async function locate() {
    setIsLocating(true);
    const position = await askForPosition();
    setIsLocating(false);
    if (!position) setProblem('Your location is not available.');
    else if (pinProblem(cityId, position)) setProblem(`You are not in ${CITY_NAMES[cityId]} now.`);
    else onFound(nearbyBox(position));
  }

  return (
    <>
      <Row
        leading={<Avatar icon="navigation" size={40} />}
        title="Near me"
        trailing={isLocating && <ActivityIndicator aria-label="Locating" color={colors.brand} />}
        disabled={isLocating}
        onPress={locate}
      />
      <FieldError message={problem && `${problem} Choose a locality instead.`} />
    </>
  );
}
