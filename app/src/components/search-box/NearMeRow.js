import { ActivityIndicator } from 'react-native';
import { nearbyBox } from '#domain/search/changes.js';
import { colors } from '../../constants/theme';
import { useMembersOnly } from '../../hooks/useErrand';
import { useOwnPosition } from '../common/place/useOwnPosition';
import { Avatar, FieldError, Row } from '../kit';

export function NearMeRow({ cityId, onFound }) {
  const { locate, isLocating, problem } = useOwnPosition(cityId, (position) =>
    onFound(nearbyBox(position)),
  );
  const searchNearby = useMembersOnly('nearMe', locate);
  return (
    <>
      <Row
        leading={<Avatar icon="navigation" size={40} />}
        title="Near me"
        trailing={isLocating && <ActivityIndicator aria-label="Locating" color={colors.brand} />}
        disabled={isLocating}
        onPress={searchNearby}
      />
      <FieldError message={problem && `${problem} Choose a locality instead.`} />
    </>
  );
}
