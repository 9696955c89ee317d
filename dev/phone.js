import { parseArgs } from 'node:util';
import { runExpo } from '../scripts/expo/run.js';
import { runCommand } from '../server/commands/run-command.js';
import { howToGetExpoGo } from './expo-go.js';
import { runLocally } from './local-server/run.js';
import { phoneSettings } from './phone-settings.js';

await runCommand(async () => {
  const { values: flags } = parseArgs({ options: { 'card-page': { type: 'boolean' } } });
  const { apiUrl, config } = await phoneSettings(process.env);
  await runLocally(config, { withSamples: true, collectsCard: flags['card-page'] });
  console.log(howToGetExpoGo());
  console.log(`The phone will use ${apiUrl}. Scan Expo's code with it.\n`);
  await runExpo(['start', '--port', '8081'], { EXPO_PUBLIC_API_URL: apiUrl });
  process.kill(process.pid, 'SIGTERM');
});
