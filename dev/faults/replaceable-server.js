// The local server, with its SMS provider and gateway in PROVIDERS_DIR. Like real ones, they then
// serve every server alike, and share neither a server's death nor its disk.
import { systemClock } from '../../server/clock.js';
import { readConfig } from '../../server/config.js';
import { listen } from '../../server/listen.js';
import { createLocalGateway } from '../gateway/local.js';
import { LOCAL_DEFAULTS, buildLocalServer } from '../local-server.js';
import { openSharedSms } from './shared-sms.js';

const config = readConfig(process.env, LOCAL_DEFAULTS);
const sms = openSharedSms(process.env.PROVIDERS_DIR);
const gateway = createLocalGateway(process.env.PROVIDERS_DIR, systemClock);
console.log(await listen(await buildLocalServer(config, { sms, gateway }), config));
