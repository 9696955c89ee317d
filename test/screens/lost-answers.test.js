import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { http } from '../../app/src/services/http.js';
import { addTenancy } from '../support/tenancies.js';
import { fill, launch, press, relaunch, sees, server } from './support/phone.js';

/** The server acts on the press, and the phone runs out of time both to hear so and to ask. */
async function pressUnanswered(name) {
  const losing = http.interceptors.response.use((response) => {
    const { method, url } = response.config;
    if (method !== 'post' && !url.startsWith('/writes/')) return response;
    throw Object.assign(new Error('No answer'), { code: 'ETIMEDOUT' });
  });
  await press(name);
  await sees('This is taking too long');
  http.interceptors.response.eject(losing);
}

test('a draft whose answer was lost is saved once, with what was typed after a restart', async () => {
  const owner = await server.signIn();
  await launch(owner, 'post');
  await press('Shop');
  await press('Next');
  await fill('Address', '14 Palm');
  await pressUnanswered('Save draft');
  const { items } = await owner.get('/me/listings');
  expect(items).toMatchObject([{ address: '14 Palm' }]);

  await waitFor(async () =>
    expect(JSON.parse(await AsyncStorage.getItem('persist:chaabi')).posting).toContain('"key"'),
  );
  screen.unmount();
  relaunch('post');
  await fill('Address', '14 Palm Grove');
  await press('Save draft');
  await sees('Draft saved');
  expect((await owner.get('/me/listings')).items).toMatchObject([
    { id: items[0].id, type: 'shop', address: '14 Palm Grove' },
  ]);
});

async function recordUnanswered(amount) {
  const tenant = await server.signIn();
  const { id, path, months } = await addTenancy(server, tenant);
  await launch(tenant, `tenancies/${id}/${months[0].month}`);
  await press('Record a payment');
  await press('Tax withheld (TDS)');
  await fill('Amount', amount);
  await pressUnanswered('Save entry');
  return async () => (await tenant.get(path)).entries.map((entry) => entry.amount);
}

test('a rent entry sent again is recorded once', async () => {
  const amounts = await recordUnanswered('400');
  await press('Save entry');
  await sees('Recorded');
  expect(await amounts()).toEqual([400]);
});

test('a changed rent entry is added to the lost one only after a warning', async () => {
  const amounts = await recordUnanswered('400');
  await fill('Amount', '500');
  await press('Save entry');
  await sees(/^Your earlier try was saved/);
  expect(await amounts()).toEqual([400]);
  await press('Save entry');
  await sees('Recorded');
  expect(await amounts()).toEqual([400, 500]);
});
