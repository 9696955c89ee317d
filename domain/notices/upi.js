import { noticeKinds } from './entries.js';
import { EXACT, INSTANT, TEXT, UPI_ENDING } from './values.js';

export const UPI_NOTICES = noticeKinds(
  {
    topic: 'security',
    values: { last4: UPI_ENDING, dueAt: INSTANT, link: EXACT, reason: TEXT },
    opens: () => ['Payouts'],
  },
  {
    upi_id_set: {
      title: 'UPI ID added',
      body: 'Your tenants now see the UPI ID ending in {last4}.',
      sms: 'UPI ID added. Your tenants now see the one ending in {last4}.',
      variants: {
        changed: {
          title: 'UPI ID changed',
          sms: 'UPI ID changed. Your tenants now see the one ending in {last4}.',
        },
      },
    },
    upi_id_waiting: {
      title: 'A new UPI ID is waiting',
      body: 'Your tenants will see the UPI ID ending in {last4} from {dueAt}. If you did not ask for this, stop it now.',
      sms: 'Your tenants will see the UPI ID ending in {last4} from {dueAt}. Not you? Open Chaabi and tap Stop this change on Home.',
      linksTo: null,
      variants: {
        with_link: {
          sms: 'Your tenants will see the UPI ID ending in {last4} from {dueAt}. Not you? Stop it: {link}',
        },
      },
    },
    upi_id_stopped: {
      title: 'New UPI ID stopped',
      body: 'Your tenants will not see the UPI ID ending in {last4}.',
      sms: 'The change was stopped. Your tenants will not see the UPI ID ending in {last4}.',
      variants: {
        with_reason: {
          body: 'Your tenants will not see the UPI ID ending in {last4}. Our reason: {reason}',
        },
      },
    },
    upi_id_removed: {
      title: 'UPI ID removed',
      body: 'Your tenants no longer see the UPI ID ending in {last4}.',
      sms: 'UPI ID removed. Your tenants no longer see the one ending in {last4}.',
    },
    rent_upi_id_changed: {
      opens: ({ tenancyId }) => ['Tenancy', { id: tenancyId }],
      title: 'Your landlord has a new UPI ID',
      body: 'The UPI ID of {person} now ends in {last4}. Check it with them before you pay.',
      sms: 'The UPI ID of your landlord, {person}, now ends in {last4}. Check it with them before you pay rent.',
      variants: {
        waiting: {
          title: 'Your landlord’s UPI ID may change',
          body: 'From {dueAt}, rent for {person} is due to go to the UPI ID ending in {last4}. Check that they know of it.',
          sms: 'We have been asked to change the UPI ID of your landlord, {person}, from {dueAt}. Check that they know of it.',
        },
        stopped: {
          title: 'Your landlord’s UPI ID is not changing',
          body: 'The change was stopped. Send no rent for {person} to the UPI ID ending in {last4}.',
          sms: null,
        },
        removed: {
          title: 'Your landlord’s UPI ID was removed',
          body: 'Send no more rent for {person} to the UPI ID ending in {last4}.',
          sms: 'Send no more rent to the UPI ID ending in {last4}. Ask your landlord, {person}, how to pay.',
        },
      },
    },
  },
);
