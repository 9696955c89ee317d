import { parseArgs } from 'node:util';
import { buildServer } from '../assembly/build.js';
import { photoUses } from '../features/listings/tables.js';
import { PHOTO_FOLDER } from '../features/uploads/photo-files.js';
import { systemClock } from '../plumbing/clock.js';
import { readConfig } from '../plumbing/config.js';
import { openFiles } from '../plumbing/files.js';
import { loadGateway, loadSms } from './adapters.js';
import { openInstallation, placeOf } from './installation.js';
import { listen } from './listen.js';

export const serve = {
  usage: 'serve',
  summary: 'Run the server',
  async run(args) {
    parseArgs({ args });
    const settings = readConfig(process.env);
    const sms = await loadSms(settings);
    const gateway = await loadGateway(settings);
    const { database, config } = await openInstallation(settings);
    const files = openFiles(config.dataDir);
    // Its disk may not be mounted yet.
    const [anyPhoto] = await database.db.select().from(photoUses).limit(1);
    if (anyPhoto) files.relyOn(PHOTO_FOLDER);
    const app = await buildServer({ database, files, sms, gateway, clock: systemClock, config });
    await listen(app, config);
    app.log.info(`using the data in ${placeOf(config)}`);
  },
};
