import { placeOf } from '../../server/commands/installation.js';
import { listen } from '../../server/commands/listen.js';
import { createLocalGateway } from '../gateway/local.js';
import { addSampleContent } from '../samples/index.js';
import { createMovableClock } from '../stand-ins/clock.js';
import { createLocalSms } from '../stand-ins/sms.js';
import { buildLocalServer } from './build.js';
import { TOUR } from './tour.js';

/** Starts the local server, telling the terminal of each step and each SMS. */
export async function runLocally(config, { withSamples, collectsCard }) {
  console.log(`Opening the data in ${placeOf(config)}…`);
  const sms = createLocalSms(({ to, text }) => console.log(`SMS to ${to}: ${text}`));
  const clock = createMovableClock();
  const gateway = createLocalGateway(config.dataDir, clock, { collectsCard });
  const app = await buildLocalServer(config, { sms, clock, gateway });
  if (withSamples) {
    await addSampleContent(app.services, (label) => console.log(`Adding sample ${label}…`));
  }
  console.log(`\nChaabi is running at ${await listen(app, config)}`);
  if (withSamples) console.log(TOUR);
}
