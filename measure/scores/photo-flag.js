// Scores the reused-photo flag on generated images.
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { groupDigits } from '#domain/basics/words.js';
import { unusedPhone } from '../../dev/drivers/client.js';
import { SCENES, drawPicture } from '../../dev/pictures/index.js';
import { reportTarget, runWithUsage } from '../../dev/tools/command-line.js';
import { createRandom } from '../../dev/tools/random.js';
import { findOrCreateUser } from '../../server/features/accounts/users.js';
import { fingerprintOf } from '../../server/features/flags/fingerprint.js';
import { findReusedPhotos } from '../../server/features/flags/photos.js';
import { encodePhoto } from '../../server/features/uploads/encode.js';
import { SetupError } from '../../server/plumbing/errors.js';
import { showInListings, storeFingerprints } from '../../test/support/store-fingerprints.js';
import { withScratchServices } from '../support/scratch.js';

const USAGE = `Usage: node measure/scores/photo-flag.js [--stored <100 to 100000>] [--seed <text>]

Stores the fingerprints of 10,000 generated pictures of rooms and buildings, then looks up resized
and recompressed copies of some, and new pictures of the same scenes. Takes several minutes.
Exits with 1 when a target is missed.`;

const TARGETS = { caught: 0.95, falselyFlagged: 0.01 };
const SHARES = { copied: 0.02, fresh: 0.1 };
// Pictures that are never copied are drawn small, which is much quicker.
const SMALL_WIDTH = 320;

const inTurn = pLimit(availableParallelism());
const times = (length, make) => inTurn.map(Array(Math.round(length)).keys(), make);

const draw = (seed, index, width) =>
  drawPicture(SCENES[index % SCENES.length], `${seed} ${index}`, width);

const smallPictures = (seed, count) =>
  times(count, async (index) => fingerprintOf(await draw(seed, index, SMALL_WIDTH)));

/** A picture is uploaded, and somebody saves it, shrinks it, recompresses it and uploads that. */
async function originalAndCopy(seed, index) {
  const random = createRandom(`${seed} ${index}`);
  const { full } = await encodePhoto(await draw(seed, index));
  const copy = await sharp(full)
    .resize(random.int(300, 1100))
    .toFormat(random.pick(['jpeg', 'webp']), { quality: random.int(30, 85) })
    .toBuffer();
  return {
    original: await fingerprintOf(full),
    copy: await fingerprintOf((await encodePhoto(copy)).full),
  };
}

/** For each fingerprint, the stored photo that the server takes it for, if any. */
async function lookUp(services, allBands) {
  const asker = await findOrCreateUser(services, unusedPhone());
  const photos = await storeFingerprints(services.db, asker.id, allBands);
  const reused = await findReusedPhotos(services, [{ photos, ownerId: asker.id }]);
  return photos.map((url) => reused.get(url)?.otherUrl);
}

function report(label, outcomes, target, isMet) {
  const count = outcomes.filter(Boolean).length;
  const share = count / outcomes.length;
  const figure = `${count} of ${groupDigits(outcomes.length)} (${(share * 100).toFixed(1)}%)`;
  reportTarget(`${label}: ${figure}; ${target}`, isMet(share));
}

async function score(services, { stored, seed }) {
  const owner = await findOrCreateUser(services, unusedPhone());
  const pairs = await times(stored * SHARES.copied, (index) =>
    originalAndCopy(`${seed} copied`, index),
  );
  const urls = await storeFingerprints(services.db, owner.id, [
    ...pairs.map(({ original }) => original),
    ...(await smallPictures(`${seed} stored`, stored - pairs.length)),
  ]);
  await showInListings(services.db, owner, urls);
  const ofCopies = await lookUp(
    services,
    pairs.map(({ copy }) => copy),
  );
  const ofFresh = await lookUp(
    services,
    await smallPictures(`${seed} fresh`, stored * SHARES.fresh),
  );

  console.log(`Generated images, not photographs: ${groupDigits(stored)} stored, seed "${seed}"`);
  report(
    'Copies matched to their original',
    ofCopies.map((match, index) => match === urls[index]),
    `at least ${TARGETS.caught * 100}%`,
    (share) => share >= TARGETS.caught,
  );
  report(
    'New pictures flagged',
    ofFresh,
    `under ${TARGETS.falselyFlagged * 100}%`,
    (share) => share < TARGETS.falselyFlagged,
  );
}

const options = {
  stored: { type: 'string', default: '10000' },
  seed: { type: 'string', default: 'chaabi' },
};

await runWithUsage({ usage: USAGE, options }, (flags) => {
  const stored = Number(flags.stored);
  if (!Number.isInteger(stored) || stored < 100 || stored > 100_000) throw new SetupError(USAGE);
  return withScratchServices((services) => score(services, { stored, seed: flags.seed }));
});
