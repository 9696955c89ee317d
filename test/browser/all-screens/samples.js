import { canBePaid } from '#domain/payments/payee-checks.js';
import { SAMPLE_OWNER, SAMPLE_SEEKER } from '../../../dev/logins/people.js';
import { waitingChanges } from '../../../server/features/waiting-changes/tables.js';
import { fillWithSamples } from '../../support/samples.js';

/** Rent would first offer the seeker's tenancy. */
const opensAtCard = (payee) => canBePaid(payee) && payee.category !== 'rent';

const firstOf = async (client, path, isWanted = () => true) =>
  (await client.get(path)).items.find(isWanted);

/** Fills a server, and gives its people and the params of each sample that a view can be `of`. */
export async function addSamples(server) {
  await fillWithSamples(server);
  const seeker = await server.signIn({ phone: SAMPLE_SEEKER.phoneE164 });
  const owner = await server.signIn({ phone: SAMPLE_OWNER.phoneE164 });
  const staff = await server.staff(1);
  const newcomer = await server.signIn({ name: null });

  for (const { listingId } of (await seeker.get('/shortlist')).items)
    await owner.put(`/shortlist/${listingId}`);
  const ofBroker = await firstOf(staff, '/staff/reports', ({ reason }) => reason === 'broker');
  await staff.post(`/staff/reports/${ofBroker.id}/suspend`, { reason: 'Acts as a broker' });

  const agreement = await firstOf(seeker, '/agreements');
  const tenancy = await firstOf(seeker, '/tenancies?role=tenant');
  const [{ linkKey }] = await server.db.select().from(waitingChanges);
  const rentals = await seeker.get('/listings?cityId=bangalore&purpose=rent&limit=3');
  const idOf = async (...search) => ({ id: (await firstOf(...search)).id });
  return {
    people: { visitor: server.nobody, guest: server.nobody, newcomer, seeker, owner, staff },
    samples: {
      agreement: { id: agreement.id },
      document: { url: agreement.pdfUrl, title: 'Rental agreement' },
      tenancy: { id: tenancy.id },
      shop: await idOf(owner, '/tenancies?role=landlord', ({ id }) => id !== tenancy.id),
      rentMonth: { id: tenancy.id, month: tenancy.startDate.slice(0, 7) },
      stopLink: { k: linkKey },
      payee: { payeeId: (await firstOf(seeker, '/payees', opensAtCard)).id },
      listing: await idOf(owner, '/me/listings?status=live', ({ type }) => type === 'house'),
      publicListing: await idOf(server.nobody, '/listings?cityId=bangalore&purpose=rent'),
      comparison: { ids: rentals.items.map(({ id }) => id).join() },
      enquiry: await idOf(
        seeker,
        '/enquiries?box=sent',
        ({ ownerId }) => ownerId === owner.user.id,
      ),
      deal: { id: (await firstOf(seeker, '/deals')).listingId },
      notice: await idOf(
        seeker,
        '/notifications?limit=100',
        ({ kind }) => kind === 'loan_submitted',
      ),
      payment: await idOf(seeker, '/payments'),
      quotedBooking: await idOf(seeker, '/bookings', ({ status }) => status === 'quoted'),
      queuedListing: await idOf(staff, '/staff/listings'),
      queuedAgreement: await idOf(staff, '/staff/agreements'),
      report: await idOf(staff, '/staff/reports'),
      recovery: await idOf(staff, '/staff/recoveries'),
      paper: await idOf(staff, '/staff/papers'),
      loan: await idOf(staff, '/staff/loans'),
      help: await idOf(seeker, '/help'),
      provider: await idOf(staff, '/staff/providers'),
    },
  };
}
