// An owner's tools for going through the enquiries about one listing.
import * as z from 'zod';
import * as field from '../input/fields.js';
import { messageText } from './messages.js';

/** Only the owner ever sees these. */
export const MARKS = { starred: 'Starred', unlikely: 'Unlikely' };

/** Each but the last holds only enquiries that are under way. */
export const ENQUIRY_FILTERS = {
  all: 'All',
  fits: 'Fit',
  differs: 'Differ',
  unanswered: 'Unanswered',
  visits: 'Visits',
  ...MARKS,
  closed: 'Closed',
};

/** Counting stops here, so that a long list opens as quickly as a short one. */
export const MOST_COUNTED = 100;

export const MOST_AT_ONCE = 50;

export const MAX_QUICK_REPLIES = 10;

export const USUAL_REPLIES = [
  'Yes, it is still available.',
  'Please tell me who would live here, what you do and when you want to move.',
];

export const VISIT_INVITATION =
  'You are welcome to come and see it. Book a time that suits you in this conversation.';

export const KIND_REFUSAL =
  'Thank you for asking. I am not able to go ahead this time, and I hope you find the right place soon.';

/** Why someone was left out of a reply to several, as their owner reads it. */
export const SKIP_REASONS = {
  closed: 'This enquiry is closed.',
  blocked: 'You have blocked this person.',
  sent_before: 'Your earlier wording had already reached them.',
  daily_limit: 'You have reached today’s limit. Write in their conversation, or try tomorrow.',
};

const enquiryIds = z
  .array(field.id, 'Choose some enquiries')
  .min(1, 'Choose some enquiries')
  .max(MOST_AT_ONCE, `Choose at most ${MOST_AT_ONCE} enquiries at a time`)
  .overwrite((ids) => [...new Set(ids.map((id) => id.toLowerCase()))]);

export const markingSchema = z.strictObject({
  enquiryIds,
  mark: field.choice(MARKS, 'Choose starred, unlikely or null').nullable(),
});

export const replyWordsSchema = z.strictObject({ text: messageText });

export const replyToSeveralSchema = replyWordsSchema.extend({ enquiryIds, clientId: field.id });

export const refusalSchema = replyToSeveralSchema.extend({
  text: messageText.default(KIND_REFUSAL),
});

export const quickReplySchema = z.strictObject({
  text: field.text({ missing: 'Type a reply', max: 500, multiline: true }),
});
