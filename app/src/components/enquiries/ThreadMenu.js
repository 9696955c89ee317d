import { useState } from 'react';
import { canMove } from '#domain/basics/lifecycle.js';
import { ENQUIRY_LIFECYCLE, sideOf } from '#domain/enquiries/lifecycle.js';
import { useUser } from '../../hooks/useUser';
import { useActOnEnquiryMutation } from '../../redux/api/enquiriesApi';
import { withToast } from '../../services/toasts';
import { ReportSheet } from '../common/reporting/ReportSheet';
import { useIntroductionActions } from '../introductions/useIntroductionActions';
import { ActionSheet, IconButton, useConfirm } from '../kit';
import { partyName } from './threadText';

const AFTER_CLOSING = {
  seeker: 'You can reopen it while the listing is live.',
  owner: 'They can ask again only if you relist the property.',
};

export function ThreadMenu({ enquiry }) {
  const { id, status, otherParty, hasBlocked } = enquiry;
  const side = sideOf(enquiry, useUser().id);
  const name = partyName(otherParty);
  const confirm = useConfirm();
  const [actOnEnquiry] = useActOnEnquiryMutation();
  const [introductionActions, introductionSheet] = useIntroductionActions(enquiry, side, name);
  const [isOpen, setIsOpen] = useState(false);
  const [isReporting, setIsReporting] = useState(false);

  async function actIfSure(action, question) {
    if (await confirm({ ...question, isDestructive: true }))
      withToast(actOnEnquiry({ id, action }));
  }

  const close = {
    icon: 'x-circle',
    title: 'Close enquiry',
    writes: true,
    onPress: () =>
      actIfSure('close', {
        title: 'Close this enquiry?',
        message: `Neither of you will be able to write here. ${AFTER_CLOSING[side]}`,
        confirmTitle: 'Yes, close it',
      }),
  };
  const block = {
    icon: 'slash',
    title: 'Block',
    color: 'bad',
    writes: true,
    onPress: () =>
      actIfSure('block', {
        title: `Block ${name}?`,
        message:
          'Every enquiry between you closes, and neither of you can start another or share a new rent book. They are not told that you blocked them.',
        confirmTitle: 'Yes, block',
      }),
  };
  const unblock = {
    icon: 'user-check',
    title: 'Unblock',
    writes: true,
    onPress: () => withToast(actOnEnquiry({ id, action: 'unblock' }), `${name} is unblocked`),
  };
  const actions = [
    ...introductionActions,
    canMove(ENQUIRY_LIFECYCLE, status, 'close', side) && close,
    !otherParty.isDeleted && {
      icon: 'flag',
      title: 'Report',
      writes: true,
      onPress: () => setIsReporting(true),
    },
    hasBlocked ? unblock : block,
  ];

  if (otherParty.isDeleted && !hasBlocked) return null;
  return (
    <>
      <IconButton icon="more-vertical" label="More actions" onPress={() => setIsOpen(true)} />
      <ActionSheet
        title={name}
        actions={actions}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
      {introductionSheet}
      <ReportSheet
        title={`Report ${name}`}
        enquiryId={id}
        listing={side === 'seeker' ? enquiry.listing : undefined}
        isOpen={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}
