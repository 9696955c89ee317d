import { useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { FREE_TEXTS } from '#domain/listings/facts.js';
import { NEW_LISTING, selectWork } from '../../redux/slices/postingSlice';
import { HiddenNumbersNotice } from '../common/listings/HiddenNumbersNotice';
import { Button, Notice, Text, useConfirm } from '../kit';

/** What the listing's status means for this edit. A rejection's reason stays in sight throughout. */
export function StatusNotice({ listing: { status, rejectReason }, isFirstStep }) {
  if (status === 'rejected') {
    return (
      <Notice tone="bad" title="Why it was rejected">
        {rejectReason}
      </Notice>
    );
  }
  if (status === 'live' && isFirstStep) {
    return (
      <Notice tone="info" title="This listing is live">
        A new price, address, society, type, number of bedrooms or set of photos sends it back for
        verification, as do higher charges and some other changes. We ask you before that happens.
      </Notice>
    );
  }
  if (status === 'closed' && isFirstStep) {
    return (
      <Notice title="This listing is closed">
        Bring it up to date, then relist it on the last step.
      </Notice>
    );
  }
  return null;
}

export function TypedNumbersNotice({ control }) {
  const typed = useWatch({ control, name: FREE_TEXTS.map(({ name }) => name) });
  return <HiddenNumbersNotice texts={useDeferredValue(typed)} />;
}

export function ResumedNotice({ id, onDiscard }) {
  const confirm = useConfirm();
  const isNew = id === NEW_LISTING;
  const isFilledIn = useSelector((state) => selectWork(state, id).isFilledIn);
  const ofNewListing = isFilledIn
    ? 'We filled in what we know. Change what differs.'
    : 'Carry on where you left off';

  async function askToDiscard() {
    const isConfirmed = await confirm({
      title: isNew ? 'Start over?' : 'Discard your changes?',
      message: 'What you have entered and not saved will be lost.',
      confirmTitle: 'Yes, discard',
      cancelTitle: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <View className="flex-row items-center rounded-2xl bg-mint py-1 pl-4">
      <Text color="label" className="flex-1">
        {isNew ? ofNewListing : 'You have unsaved changes'}
      </Text>
      <Button
        kind="quiet"
        isSmall
        title={isNew ? 'Start over' : 'Discard'}
        onPress={askToDiscard}
      />
    </View>
  );
}
