import { keyOfNotice, linkToPage } from '#domain/sms/links.js';
import { startThread } from '../support/enquiries.js';
import { launch, sees, server } from './support/phone.js';

test("a text's web link opens what it is about in the phone app", async () => {
  const { owner } = await startThread(server, { text: 'Is parking included?' });
  const [notice] = (await owner.get('/notifications')).items;
  await launch(owner, linkToPage('https://homes.chaabi.example', 'notice', keyOfNotice(notice)));
  await sees('Is parking included?');
});
