import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import {
  AGREEMENT_DETAILS,
  pdfSaying,
  requestAgreement,
  uploadAgreement,
} from '../support/agreements.js';
import { fill, launch, pickDate, press, relaunch, sees, server, staff } from './support/phone.js';
import { postMessage } from './support/webview.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** A press that asks a question finishes only once that is answered. */
const pressAndAnswer = (name, answer) => Promise.all([press(name), press(answer)]);

const viewerSays = async (data) =>
  fireEvent(await screen.findByTestId('webview'), 'message', { nativeEvent: { data } });

test('a request starts from its listing and the agreed rent, and can be cancelled', async () => {
  const owner = await server.signIn({ name: 'Owner 12' });
  const member = await server.signIn({ name: 'Seeker 7' });
  const listingId = await server.addListing(owner, { type: 'shop', rooms: null, deposit: 90_000 });
  await launch(member, `agreements/new?listingId=${listingId}&rent=28000`);
  await fill('Address', 'Shop 7, Main Road');
  await pickDate(/^Start date/, AGREEMENT_DETAILS.startDate);
  await press('Submit request');
  await sees(/^Due by/);
  expect((await member.get('/agreements')).items).toMatchObject([
    {
      listingId,
      landlordName: 'Owner 12',
      tenantName: 'Seeker 7',
      use: 'commercial',
      rent: 28_000,
      deposit: 90_000,
      startDate: AGREEMENT_DETAILS.startDate,
      termMonths: 11,
    },
  ]);

  await pressAndAnswer('Cancel request', 'Yes, cancel it');
  await sees('Cancelled');
});

test('a delivered PDF is handed to the WebView and the share sheet, and goes at sign-out', async () => {
  const member = await server.signIn();
  const pdf = pdfSaying('Delivered');
  await uploadAgreement(staff, await requestAgreement(member), pdf);
  await launch(member, 'agreements');
  await press(/Flat 402/);
  await press('View agreement');
  await viewerSays('ready');
  expect(postMessage).toHaveBeenLastCalledWith(JSON.stringify({ pdf: pdf.toString('base64') }));
  await viewerSays('drawn');
  await press('Zoom in');
  expect(postMessage).toHaveBeenLastCalledWith('{"zoom":1.5}');

  await press('Share PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/agreement-\w{8}\.pdf$/);
  expect(await new File(uri).text()).toBe(pdf.toString());

  screen.unmount();
  await relaunch('profile');
  await pressAndAnswer('Sign out', 'Yes, sign out');
  await waitFor(() => expect(new File(uri).exists).toBe(false));
});

test('staff correct a request, read its draft and upload a PDF of their own', async () => {
  const member = await server.signIn();
  const { id, pdfUrl } = await uploadAgreement(staff, await requestAgreement(member));
  await launch(staff, `agreements/${id}`);
  await press('Correct');
  await fill('Monthly rent', '26k');
  await press('Save details');
  await sees('₹26,000');
  await press('Read draft');
  await viewerSays('ready');
  expect(atob(JSON.parse(postMessage.mock.lastCall[0]).pdf)).toContain('Rental agreement');

  const folder = mkdtempSync(path.join(tmpdir(), 'chaabi-test-'));
  writeFileSync(`${folder}/own.pdf`, pdfSaying('Our own'));
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: `file://${folder}/own.pdf`, name: 'own.pdf' }],
  });
  await press('Request');
  await pressAndAnswer(/Upload PDF/, 'Deliver PDF');
  await waitFor(async () => expect(String(await member.get(pdfUrl))).toContain('Our own'), {
    interval: 500,
  });
  rmSync(folder, { recursive: true });
});

test('the desk finds a delivered agreement by its reference', async () => {
  const request = await requestAgreement(await server.signIn(), { landlordName: 'Owner 31' });
  await uploadAgreement(staff, request);
  await launch(staff, 'staff?queue=agreements');
  await press('Delivered');
  await fill('Reference', '00000000');
  await sees('No delivered agreements found');
  await fill('Reference', request.id.slice(0, 8));
  await sees(/^Owner 31 and/);
});
