import { screen } from '@testing-library/react-native';
import { http } from '../../app/src/services/http.js';
import { addTenancy } from '../support/tenancies.js';
import { launch, press, sees, server, staff } from './support/phone.js';
import { untilQuiet } from './support/quiet.cjs';

/** Opens a screen while the server fails all but the profile, and then lets it recover. */
async function launchFailing(client, screenPath) {
  const failing = http.interceptors.response.use((response) =>
    response.config.url === '/me' ? response : { ...response, status: 500, data: {} },
  );
  await launch(client, screenPath);
  await sees('That did not load');
  await untilQuiet();
  http.interceptors.response.eject(failing);
}

test('Retry on the staff desk brings its counts too', async () => {
  await launchFailing(staff, 'staff?queue=payments');
  await press('Retry');
  await sees('No payment is stuck');
  await untilQuiet();
  // Waiting for the words would let the desk's own timer fetch them.
  expect(screen.getByText('0 waiting')).toBeTruthy();
});

test('Retry on My tenancies brings its invitations, and repeats no read that worked', async () => {
  const [tenant, landlord] = [await server.signIn(), await server.signIn()];
  await addTenancy(server, tenant, { otherPhone: landlord.user.phoneE164 });
  await launchFailing(landlord, 'tenancies');
  const requests = jest.spyOn(http, 'request');
  await press('Retry');
  await sees('No tenancies yet');
  await untilQuiet();
  expect(screen.getByText(/invites you as their landlord/)).toBeTruthy();

  const asked = requests.mock.calls.map(([{ url }]) => url);
  expect(asked.filter((url) => ['/me', '/tenancies'].includes(url))).toEqual(['/tenancies']);
  requests.mockRestore();
});
