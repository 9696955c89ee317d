import { eq } from 'drizzle-orm';
import { agreements } from '../../server/features/agreements/tables.js';
import { answerRequest } from '../../server/features/help/desk.js';
import { askAsGuest, askAsMember } from '../../server/features/help/requests.js';

async function add(services, { seeker, owner, staff }) {
  const [agreement] = await services.db
    .select()
    .from(agreements)
    .where(eq(agreements.userId, seeker.id));
  const { id } = await askAsMember(services, seeker, {
    text: 'We agreed on two months of notice, not one. Can the agreement be corrected?',
    about: { kind: 'agreement', id: agreement.id },
  });
  await answerRequest(services, staff, id, {
    text: 'It can. Is that two months for both you and the landlord? Once you confirm, we will send a new PDF.',
  });
  await askAsMember(services, owner, {
    text: 'My bank is merging and my IFSC changes next month. Do I need to add my account again?',
  });
  const origin = { address: 'sample address', block: 'sample block' };
  await askAsGuest(services, origin, {
    text: 'My phone was stolen and the number is gone. How do I get back to my rent book?',
    phone: '+919000000076',
  });
}

export default { label: 'requests for help', add };
