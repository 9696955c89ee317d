// The local server, with its SMS provider and gateway in PROVIDERS_DIR. Like real ones, they then
// serve every server alike, and share neither a server's death nor its disk.
import { listen } from '../../server/commands/listen.js';
import { systemClock } from '../../server/plumbing/clock.js';
import { readConfig } from '../../server/plumbing/config.js';
import { createLocalGateway } from '../gateway/local.js';
import { LOCAL_DEFAULTS, buildLocalServer } from '../local-server/build.js';
import { openSharedSms } from '../stand-ins/shared-sms.js';

const config = readConfig(process.env, LOCAL_DEFAULTS);
const sms = openSharedSms(process.env.PROVIDERS_DIR);
const gateway = createLocalGateway(process.env.PROVIDERS_DIR, systemClock);
console.log(await listen(await buildLocalServer(config, { sms, gateway }), config));
