import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatRupeesShort } from '#domain/basics/rupees.js';
import { FIX_WORDS } from '#domain/listing-stats/advice.js';
import { OPEN_WEB } from '../../constants/openWeb';
import { useChangeListingMutation } from '../../redux/api/listingsApi';
import { withToast } from '../../services/toasts';
import { Avatar, Button, Card, Text, useConfirm } from '../kit';
import { useUnsavedWork } from '../posting/useUnsavedWork';

function useRemedy({ kind, price, facts }, { id }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [changeListing, { isLoading }] = useChangeListingMutation();
  const { unlessUnsaved } = useUnsavedWork(id);
  const edit = (field) => () => navigation.navigate('PostListing', { id, field });

  async function lowerPrice() {
    const isSure = await confirm({
      title: `Ask ${formatRupeesShort(price)}?`,
      message: 'We verify a new price, and the listing is out of search until we have.',
      confirmTitle: 'Yes, lower it',
    });
    if (isSure) await withToast(changeListing({ id, price }), 'Sent for verification');
  }

  const remedy = price
    ? {
        icon: kind === 'saved_searches' ? 'bell' : 'trending-down',
        title: `Ask ${formatRupeesShort(price)}`,
        onPress: unlessUnsaved(lowerPrice),
      }
    : {
        few_photos: { icon: 'camera', title: 'Add photos', onPress: edit('photos') },
        unstated_facts: { icon: 'filter', title: 'Add the details', onPress: edit(facts?.[0]) },
        members_only: {
          icon: 'globe',
          title: OPEN_WEB.show,
          note: OPEN_WEB.meaning,
          onPress: () => withToast(changeListing({ id, isPublic: true }), OPEN_WEB.shown),
        },
      }[kind];
  return { ...remedy, isBusy: isLoading };
}

/** One thing that holds a listing back, and the button that mends it. */
export function Fix({ fix, listing }) {
  const { title, detail } = FIX_WORDS[fix.kind](fix, listing);
  const { icon, note, ...button } = useRemedy(fix, listing);
  return (
    <Card isOutlined className="flex-row">
      <Avatar icon={icon} size={40} />
      <View className="flex-1 items-start gap-1">
        <Text variant="row" weight="semibold">
          {title}
        </Text>
        <Text color="muted">{detail}</Text>
        {note && <Text color="muted">{note}</Text>}
        <Button kind="secondary" isSmall writes className="mt-2 max-w-full" {...button} />
      </View>
    </Card>
  );
}
