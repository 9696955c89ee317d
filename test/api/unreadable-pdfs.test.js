import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import PDFDocument from 'pdfkit';
import { fileForm } from '../../dev/drivers/client.js';
import { pdfSaying, requestAgreement, uploadAgreement } from '../support/agreements.js';
import { assertRefused, startServer } from '../support/server.js';

const server = await startServer();
const staff = await server.staff();

// These versions are locked with 40-bit RC4, 128-bit RC4, AES-128 and AES-256.
const VERSIONS = ['1.3', '1.4', '1.7', '1.7ext3'];

function encrypted(options) {
  const pdf = new PDFDocument({ ownerPassword: 'owner', ...options });
  pdf.text('Agreement').end();
  return buffer(pdf);
}

test('a PDF that needs a password, or is damaged within, is not delivered', async () => {
  const member = await server.signIn();
  const request = await requestAgreement(member);
  const assertUnreadable = (bytes, file) =>
    assertRefused(
      staff.request('POST', `/staff/agreements/${request.id}/pdf`, fileForm(bytes)),
      400,
      { fields: { file } },
    );

  for (const pdfVersion of VERSIONS) {
    await assertUnreadable(
      await encrypted({ pdfVersion, userPassword: 'secret' }),
      /needs a password/,
    );
  }
  await assertUnreadable(Buffer.from('%PDF-1.4 damaged %%EOF'), /damaged/);
  await assertUnreadable(
    Buffer.from(String(pdfSaying('Lost')).replace('[3 0 R]', '[9 0 R]')),
    /damaged/,
  );
  assert.deepEqual(await member.get(`/agreements/${request.id}`), request);
});

test('a PDF with only an owner’s password, or one that merely mentions encryption, is delivered', async () => {
  const member = await server.signIn();
  const request = await requestAgreement(member);
  const restricted = await Promise.all(VERSIONS.map((pdfVersion) => encrypted({ pdfVersion })));
  for (const bytes of [...restricted, pdfSaying('/Encrypt 9 0 R')]) {
    await uploadAgreement(staff, request, bytes);
    assert.deepEqual(await member.get(`/agreements/${request.id}/pdf`), bytes);
  }
});
