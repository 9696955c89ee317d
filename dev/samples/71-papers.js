import { and, eq } from 'drizzle-orm';
import sharp from 'sharp';
import { listings } from '../../server/features/listings/tables.js';
import { acceptPaper } from '../../server/features/papers/checking.js';
import { addPaper } from '../../server/features/papers/sending.js';
import { suggestPlace } from '../../server/features/place-suggestions/suggestions.js';

const ABOUT_150_METRES = 0.0014;

function sampleBill(name, { address, locality }) {
  const lines = ['SAMPLE POWER COMPANY', name, address, locality, 'Units: 212', 'Due: Rs 1,840'];
  const text = lines.map(
    (line, row) => `<text x="60" y="${110 + row * 70}">${line.replace(/[&<]/g, ' ')}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" font-family="sans-serif" font-size="32">
    <rect width="900" height="1200" fill="#fdfbf3"/><rect width="900" height="40" fill="#1d4e89"/>${text.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

async function add(services, { owner, staff }) {
  const [proven, waiting] = await services.db
    .select()
    .from(listings)
    .where(and(eq(listings.ownerId, owner.id), eq(listings.status, 'live')))
    .orderBy(listings.createdAt, listings.id);
  const addBill = async (listing) =>
    addPaper(services, owner, listing.id, {
      kind: 'power_bill',
      bytes: await sampleBill(owner.name, listing),
    });

  const { id } = await addBill(proven);
  await acceptPaper(services, staff, id, { listingVersion: proven.version });
  await addBill(waiting);
  const { version, locality, lat, lng } = waiting;
  await suggestPlace(services, staff, waiting.id, {
    version,
    locality,
    lat: lat + ABOUT_150_METRES,
    lng,
  });
}

export default { label: 'owners’ papers and a suggested pin', add };
