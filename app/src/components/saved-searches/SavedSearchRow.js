import { View } from 'react-native';
import { savedPlaceText } from '#domain/search/saved.js';
import { activeFilters, whatText } from '#domain/search/wording.js';
import { useRemoveSavedSearchMutation } from '../../redux/api/savedSearchesApi';
import { withToast } from '../../services/toasts';
import { Avatar, IconButton, Row, useConfirm } from '../kit';

export function SavedSearchRow({ saved: { id, filters }, onOpen }) {
  const confirm = useConfirm();
  const [remove, { isLoading }] = useRemoveSavedSearchMutation();
  const place = savedPlaceText(filters);
  const narrowing = activeFilters(filters).map(({ text }) => text);
  const lines = [whatText(filters), narrowing.join(' · ')].filter(Boolean);

  async function askAndRemove() {
    const isMeant = await confirm({
      title: 'Remove this search?',
      message: 'You will no longer hear of its new matches.',
      confirmTitle: 'Yes, remove',
      isDestructive: true,
    });
    if (isMeant) await withToast(remove(id), 'Saved search removed');
  }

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
        disabled={isLoading}
        label={`Remove ${place}, ${lines.join(', ')}`}
        className="-mr-2"
        onPress={askAndRemove}
      />
    </View>
  );
}
