import { setTimeout as pause } from 'node:timers/promises';
import { fileForm } from '../../dev/drivers/client.js';
import { requestAgreement } from '../../test/support/agreements.js';
import { noise } from '../../test/support/listings.js';
import { percentile, reportRatio } from '../support/timing.js';
import { median, timeOf } from './compare.js';

const SEARCHES_PER_TURN = 100;
const GAP_MS = 10;

/** Compares searches on a quiet server with searches while it makes photos and PDFs without rest. */
export async function reportStalls(server, turns) {
  const [user, staff] = [await server.signIn(), await server.staff()];
  const photo = await noise(400, 300).resize(4000, 3000).jpeg().toBuffer();
  const { id } = await requestAgreement(user);
  const chores = [
    () => user.post('/uploads', fileForm(photo)),
    () => staff.get(`/staff/agreements/${id}/draft`),
  ];

  async function search() {
    const times = [];
    while (times.length < SEARCHES_PER_TURN) {
      await pause(GAP_MS);
      times.push(await timeOf(() => user.get('/listings?cityId=pune&purpose=rent')));
    }
    return times;
  }

  async function searchDuringChores() {
    let isSearching = true;
    const [times] = await Promise.all([
      search().finally(() => (isSearching = false)),
      ...chores.map(async (chore) => {
        while (isSearching) await chore();
      }),
    ]);
    return times;
  }

  // Warms up both, and starts the PDF worker.
  await searchDuringChores();
  const [quiet, busy] = [[], []];
  for (let turn = 0; turn < turns; turn += 1) {
    quiet.push(...(await search()));
    busy.push(...(await searchDuringChores()));
  }
  reportRatio('Median search during photos and PDFs', median(busy), median(quiet), { atMost: 2 });
  const [busyTail, quietTail] = [busy, quiet].map((times) => percentile(times, 0.99).toFixed(1));
  console.log(`Their p99: ${busyTail} against ${quietTail} ms`);
}
