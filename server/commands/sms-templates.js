import { parseArgs } from 'node:util';
import { placeholdersIn } from '#domain/notices/sentences.js';
import { SMS_TEMPLATES, registeredText } from '#domain/notices/sms-templates.js';
import { SMS_LIMITS } from '#domain/sms/limits.js';
import { LINKED_PAGES } from '#domain/sms/links.js';

function describe(template) {
  const names = placeholdersIn(template.sentence);
  const needsReason = names.length > SMS_LIMITS.usualVariables;
  return [
    template.name,
    `  ${registeredText(template)}`,
    `  Variables: ${names.join(', ')}${needsReason ? ' (the carrier will ask why so many)' : ''}`,
  ].join('\n');
}

const LINKS = [
  'Links to whitelist, each after your PUBLIC_URL:',
  ...Object.values(LINKED_PAGES).map((page) => `  ${page}`),
].join('\n');

export const smsTemplates = {
  usage: 'sms-templates [--json]',
  summary: 'Print the texts to register with a carrier',
  run(args) {
    const { values: flags } = parseArgs({ args, options: { json: { type: 'boolean' } } });
    if (!flags.json) return console.log([...SMS_TEMPLATES.map(describe), LINKS].join('\n\n'));
    const listed = SMS_TEMPLATES.map((one) => ({ name: one.name, text: registeredText(one) }));
    console.log(JSON.stringify(listed, null, 2));
  },
};
