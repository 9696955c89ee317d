import { useNavigation } from '@react-navigation/native';
import { ownersShare } from '#domain/sharing/messages.js';
import { POSTER_NAMES, posterPath } from '#domain/sharing/poster.js';
import { OPEN_WEB } from '../../constants/openWeb';
import { useChangeListingMutation } from '../../redux/api/listingsApi';
import { withToast } from '../../services/toasts';
import { ActionSheet, Button, Prompt } from '../kit';
import { useSharing } from './useSharing';

function OpenWebOffer({ id }) {
  const [change, { isLoading }] = useChangeListingMutation();
  return (
    <Prompt title="Only members can open this link" message={OPEN_WEB.meaning}>
      <Button
        kind="secondary"
        title={OPEN_WEB.show}
        writes
        isBusy={isLoading}
        onPress={() => withToast(change({ id, isPublic: true }), OPEN_WEB.shown)}
      />
    </Prompt>
  );
}

/** How an owner can advertise a live listing. Also takes Sheet's props. */
export function OwnerShareSheet({ listing, ...sheetProps }) {
  const navigation = useNavigation();
  const { toAnyApp, toWhatsApp } = useSharing();
  const { id, purpose, isPublic } = listing;
  const posterName = POSTER_NAMES[purpose];
  const openPoster = (options) =>
    navigation.navigate('Document', { url: posterPath(id, options), title: posterName });

  const actions = [
    {
      icon: 'whatsapp',
      title: 'Send on WhatsApp',
      detail: 'A ready message, for your society’s group or your friends',
      onPress: () => toWhatsApp(ownersShare(listing)),
    },
    {
      icon: 'share-2',
      title: 'Share another way',
      onPress: () => toAnyApp(ownersShare(listing)),
    },
    {
      icon: 'printer',
      title: posterName,
      detail: 'To print, with a QR code that opens the listing',
      writes: true,
      onPress: () => openPoster(),
    },
    {
      icon: 'phone',
      title: 'Poster with my phone number',
      detail: 'Anyone who passes can call you, brokers too',
      writes: true,
      onPress: () => openPoster({ withPhone: true }),
    },
  ];
  return (
    <ActionSheet {...sheetProps} title="Share your listing" actions={actions}>
      {!isPublic && <OpenWebOffer id={id} />}
    </ActionSheet>
  );
}
