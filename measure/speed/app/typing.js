import { reportLimit } from './report.js';

const LONGEST_TASK_MS = 50;
const KEYSTROKE_MS = 110;

/** Each form's address, what is pressed to reach it, and what is typed under each label. */
export const MEMBER_FORMS = {
  'locality search': ['locality', [], { Locality: 'koramangla' }],
  'a search in plain words': [
    'locality',
    [],
    { Locality: '2 bhk near manyata under 45k no ground floor' },
  ],
  filters: ['search', ['Filters'], { 'Minimum budget': '8000', 'Maximum budget': '25000' }],
  "a listing's place": [
    'post',
    ['Apartment', 'Next'],
    { Locality: 'Hebbal', Address: '12 Lake Rd' },
  ],
  "a listing's details": [
    null,
    ['Next'],
    { Area: '1200', 'Monthly rent': '25000', Description: 'Faces east' },
  ],
  calculator: ['calculator', [], { Locality: 'Hebbal', Area: '1200' }],
  booking: ['services/plumber', [], { Locality: 'Hebbal', Address: '12 Lake Rd' }],
  agreement: ['agreements/new', [], { 'Monthly rent': '25000' }],
  payee: ['pay?category=rent', [], { 'Account number': '123456', IFSC: 'HDFC0001234' }],
  loan: ['loans', [], { 'Monthly income': '90000' }],
};

export const VISITOR_FORMS = { 'sign-in': ['', [], { 'Mobile number': '9876543' }] };

const fieldOf = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).last();

async function typeIn({ page, longestTaskOf }, name, answers) {
  const tasks = [];
  for (const [label, text] of Object.entries(answers)) {
    await fieldOf(page, label).focus();
    await page.waitForTimeout(KEYSTROKE_MS);
    tasks.push(await longestTaskOf(() => page.keyboard.type(text, { delay: KEYSTROKE_MS })));
  }
  const worst = (measure) => Math.max(...tasks.map((task) => task[measure]));
  const unit = ` ms (CPU ${worst('cpu').toFixed(1)} ms)`;
  reportLimit(`Longest task, typing in ${name}`, worst('elapsed'), LONGEST_TASK_MS, unit);
}

/** Each address gets a new tab, since a reload leaves a dead copy of the app to be collected. */
export async function typeInForms(openPhone, forms) {
  let phone;
  for (const [name, [path, presses, answers]] of Object.entries(forms)) {
    if (path !== null) {
      await phone?.page.close();
      phone = await openPhone();
    }
    await phone.trafficOf(async () => {
      if (path !== null) await phone.visit(path);
      for (const control of presses) await phone.press(control);
      await fieldOf(phone.page, Object.keys(answers)[0]).waitFor();
    });
    await typeIn(phone, name, answers);
  }
  await phone.page.close();
}
