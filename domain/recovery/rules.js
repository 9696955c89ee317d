import * as z from 'zod';
import { typedPhoneSchema } from '../accounts/accounts.js';
import * as field from '../input/fields.js';

export const RECOVERY_TARGET_HOURS = 48;

/** @type {import('../basics/lifecycle.js').Lifecycle} */
export const RECOVERY_LIFECYCLE = {
  noun: 'recovery',
  states: {
    waiting: { label: 'Waiting', tone: 'waiting' },
    agreed_once: { label: 'Agreed by one', tone: 'info' },
    given_back: { label: 'Given back', tone: 'good' },
    refused: { label: 'Refused', tone: 'bad' },
    withdrawn: { label: 'Withdrawn', tone: 'neutral' },
  },
  moves: {
    agree: { from: ['waiting'], to: 'agreed_once', by: ['staff'] },
    agreeToo: { from: ['agreed_once'], to: 'given_back', by: ['staff'] },
    refuse: { from: ['waiting', 'agreed_once'], to: 'refused', by: ['staff'] },
    withdraw: { from: ['waiting', 'agreed_once'], to: 'withdrawn', by: ['system'] },
  },
};

/** How an account stands to the number that staff look up. All but one in use can be given back. */
export const STANDINGS = {
  in_use: { label: 'In use', tone: 'good' },
  recovered: { label: 'Recovered lately', tone: 'info' },
  moved: { label: 'Changed number lately', tone: 'info' },
  dormant: { label: 'Unused', tone: 'waiting' },
  set_aside: { label: 'Set aside', tone: 'neutral' },
};

export const canGiveBack = ({ standing }) => standing !== 'in_use';

export const mayBeInWrongHands = ({ standing }) => ['recovered', 'moved'].includes(standing);

export const vouchSchema = z.strictObject({
  note: field.text({ missing: 'Say how you checked', max: 500, multiline: true }),
});

export const typedGiveBackSchema = typedPhoneSchema.extend(vouchSchema.shape);
