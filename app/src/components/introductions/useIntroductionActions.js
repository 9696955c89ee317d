import { useState } from 'react';
import { isIntroduced } from '#domain/enquiries/introductions.js';
import { useWithdrawIntroductionMutation } from '../../redux/api/introductionsApi';
import { withToast } from '../../services/toasts';
import { Sheet } from '../kit';
import { IntroductionSheet } from './IntroductionSheet';
import { SeekerIntroduction } from './SeekerIntroduction';

/**
 * Keeps the introduction within reach once a thread's start has scrolled away.
 * @returns The rows for the thread's menu, and the sheet that they open.
 */
export function useIntroductionActions(enquiry, side, otherName) {
  const [withdraw] = useWithdrawIntroductionMutation();
  const [isOpen, setIsOpen] = useState(false);
  const opening = { icon: 'user-check', onPress: () => setIsOpen(true) };
  const sheet = { isOpen, onClose: () => setIsOpen(false) };

  if (side === 'owner') {
    const title = `About ${otherName}`;
    return [
      [isIntroduced(enquiry) && { ...opening, title }],
      <Sheet key="sheet" title={title} {...sheet}>
        <SeekerIntroduction enquiry={enquiry} />
      </Sheet>,
    ];
  }
  const withdrawing = {
    icon: 'user-x',
    title: 'Withdraw introduction',
    writes: true,
    onPress: () => withToast(withdraw(enquiry.id), 'Introduction withdrawn'),
  };
  return [
    [
      enquiry.status !== 'closed' && { ...opening, title: 'Your introduction' },
      isIntroduced(enquiry) && withdrawing,
    ],
    <IntroductionSheet key="sheet" enquiry={enquiry} {...sheet} />,
  ];
}
