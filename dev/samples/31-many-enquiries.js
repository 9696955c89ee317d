// Written straight to the tables, since opening each in turn would slow the first start.
import { HOUR, addDays, istDate, later } from '#domain/basics/time.js';
import { introductionFrom } from '#domain/enquiries/introductions.js';
import { users } from '../../server/features/accounts/tables.js';
import { saveIntroduction } from '../../server/features/enquiries/introductions.js';
import { enquiries, messages } from '../../server/features/enquiries/tables.js';
import { keepQuickReply } from '../../server/features/quick-replies/quick-replies.js';

const COUNT = 24;

// Lists of different lengths, so that taking each in turn gives every seeker another mix.
const HOUSEHOLDS = ['families', 'bachelors', 'couples', 'families', 'students', null, 'couples'];
const PETS = [false, true, null, false];
const DAYS_TO_MOVING = [12, 45, null, 30, 3];
const WORK = {
  families: ['Teacher and bank clerk', 'Doctor at a government hospital', 'We run a bakery'],
  couples: ['Both in software', 'Architect and nurse'],
  bachelors: ['Data analyst', 'Chef'],
  students: ['Final year of law', 'Studying design'],
};
const QUESTIONS = [
  'Is there parking for a car?',
  null,
  'Can we see it this weekend?',
  null,
  'Is the deposit negotiable?',
  'How is the water supply in summer?',
  null,
  null,
];
const MARKS = { 0: 'starred', 6: 'starred', 8: 'unlikely' };

const inTurn = (list, turn) => list[turn % list.length];

function introductionOf(turn, today) {
  const household = inTurn(HOUSEHOLDS, turn);
  if (!household) return null;
  const days = inTurn(DAYS_TO_MOVING, turn);
  const parts = {
    household,
    work: inTurn(WORK[household], turn),
    hasPets: inTurn(PETS, turn),
    moveIn: days && addDays(today, days),
  };
  return introductionFrom(parts, today);
}

async function add(services, { seeker, owner, ownerListings }) {
  const { db, clock } = services;
  const today = istDate(clock.now());
  const house = ownerListings.find(({ type, purpose }) => type === 'house' && purpose === 'rent');
  const askedAt = (turn) => later(clock.now(), -(30 + 3 * turn) * HOUR);

  const seekers = await db
    .insert(users)
    .values(
      Array.from({ length: COUNT }, (_, turn) => ({
        phoneE164: `+91900000${3101 + turn}`,
        name: `Seeker ${turn + 1}`,
        cityId: house.cityId,
        smsAlerts: false,
        createdAt: askedAt(turn),
      })),
    )
    .returning();
  const threads = await db
    .insert(enquiries)
    .values(
      seekers.map(({ id }, turn) => {
        const messageCount = inTurn(QUESTIONS, turn) ? 1 : 0;
        return {
          listingId: house.id,
          ownerId: owner.id,
          seekerId: id,
          status: 'open',
          introduction: introductionOf(turn, today),
          sharesPhone: turn % 3 === 0,
          mark: MARKS[turn],
          messageCount,
          seekerReadUpTo: messageCount,
          ownerReadUpTo: messageCount,
          createdAt: askedAt(turn),
          activeAt: askedAt(turn),
        };
      }),
    )
    .returning();
  await db.insert(messages).values(
    threads.flatMap(({ id, seekerId, createdAt }, turn) => {
      const text = inTurn(QUESTIONS, turn);
      return text ? { enquiryId: id, number: 1, fromId: seekerId, text, at: createdAt } : [];
    }),
  );

  await keepQuickReply(services, owner, { text: 'There is covered parking for one car.' });
  await saveIntroduction(services, seeker, {
    household: 'couples',
    work: 'Both in software',
    hasPets: false,
    moveIn: addDays(today, 21),
    sharesPhone: false,
    isAutomatic: true,
  });
}

export default { label: 'introductions', add };
