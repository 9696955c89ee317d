import { noticeKinds, pageOf } from './entries.js';

export const HELP_NOTICES = noticeKinds(
  { topic: 'services', opens: pageOf('HelpConversation', 'helpId') },
  {
    help_answered: {
      title: 'We have answered your request for help',
      body: 'Open the conversation to read it.',
      sms: 'We have answered your request for help.',
    },
    help_closed: {
      title: 'We have closed your request for help',
      body: 'If you still need us, write in it again.',
    },
  },
);
