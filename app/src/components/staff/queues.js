import { AgreementQueue } from '../agreements/AgreementQueue';
import { BookingQueue, ManagementQueue } from '../bookings/BookingQueue';
import { HelpQueue } from '../help/HelpQueue';
import { LoanQueue } from '../loans/LoanQueue';
import { PaperQueue } from '../papers/PaperQueue';
import { PaymentQueue } from '../payments/PaymentQueue';
import { RecoveryQueue } from '../recovery/RecoveryQueue';
import { ReportQueue } from '../reports/ReportQueue';
import { ListingQueue } from '../verification/ListingQueue';
import { ChangeQueue } from '../waiting-changes/ChangeQueue';

/** The desk's tabs in order, under the names that the server counts them by. */
export const QUEUES = [
  { name: 'listings', title: 'Listings', Queue: ListingQueue },
  { name: 'reports', title: 'Reports', Queue: ReportQueue },
  { name: 'help', title: 'Help', Queue: HelpQueue },
  { name: 'papers', title: 'Papers', Queue: PaperQueue },
  { name: 'agreements', title: 'Agreements', Queue: AgreementQueue },
  { name: 'bookings', title: 'Bookings', Queue: BookingQueue },
  { name: 'management', title: 'Management', Queue: ManagementQueue },
  { name: 'loans', title: 'Loans', Queue: LoanQueue },
  { name: 'payments', title: 'Payments', Queue: PaymentQueue },
  { name: 'changes', title: 'Changes', Queue: ChangeQueue },
  { name: 'recoveries', title: 'Recovery', Queue: RecoveryQueue },
];
