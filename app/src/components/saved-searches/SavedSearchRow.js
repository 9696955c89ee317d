import { View } from 'react-native';
import { savedPlaceText } from '#domain/search/saved.js';
import { activeFilters, whatText } from '#domain/search/wording.js';
import { usePlaces } from '../../hooks/usePlaces';
import { Avatar, IconButton, Row } from '../kit';
import { useRemoveSearch } from './useRemoveSearch';

export function SavedSearchRow({ saved, onOpen }) {
  const { filters } = saved;
  const [remove, isRemoving] = useRemoveSearch();
  const placeNames = usePlaces(filters).map(({ name }) => name);
  const place = savedPlaceText(filters, placeNames);
  const narrowing = activeFilters(filters).map(({ text }) => text);
  const lines = [whatText(filters), narrowing.join(' · ')].filter(Boolean);

  return (
    <View className="flex-row items-center gap-1 border-b border-line">
      <View className="flex-1">
        <Row
          leading={<Avatar icon="search" />}
          title={place}
          detail={lines.join('\n')}
          trailing={null}
          onPress={() => onOpen(filters)}
        />
      </View>
      <IconButton
        icon="x"
        color="muted"
        writes
        disabled={isRemoving}
        label={`Remove ${place}, ${lines.join(', ')}`}
        className="-mr-2"
        onPress={() => remove(saved)}
      />
    </View>
  );
}
