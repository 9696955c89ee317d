import { createSelector, createSlice } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';
import { connectionChanged } from './connectionSlice';

/**
 * What the user has typed and the server is not known to have: drafts by thread, and unsent messages
 * in the order of sending. One with a `refusal` has left the queue, and waits for the user.
 */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { drafts: {}, unsent: {} },
  reducers: {
    draftChanged({ drafts }, { payload: { enquiryId, text } }) {
      if (text) drafts[enquiryId] = text;
      else delete drafts[enquiryId];
    },
    draftSuggested({ drafts }, { payload: { enquiryId, text } }) {
      const typed = drafts[enquiryId];
      if (!typed?.includes(text)) drafts[enquiryId] = typed ? `${typed}\n${text}` : text;
    },
    messageQueued({ unsent }, { payload: { clientId, enquiryId, text } }) {
      // One that is sent again joins the back of the queue.
      delete unsent[clientId];
      unsent[clientId] = { clientId, enquiryId, text, failures: 0 };
    },
    sendingFailed({ unsent }, { payload: clientId }) {
      unsent[clientId].failures += 1;
    },
    sendingRefused({ unsent }, { payload: { clientId, refusal } }) {
      unsent[clientId].refusal = refusal;
    },
    unsentRemoved({ unsent }, { payload: clientId }) {
      delete unsent[clientId];
    },
  },
  extraReducers(builder) {
    builder.addCase(REHYDRATE, (outbox, { payload }) => {
      const { drafts, unsent = {} } = payload?.outbox ?? {};
      Object.assign(outbox.drafts, drafts);
      for (const message of Object.values(unsent)) {
        outbox.unsent[message.clientId] = { ...message, failures: 0 };
      }
    });
    builder.addCase(connectionChanged, ({ unsent }) => {
      for (const message of Object.values(unsent)) message.failures = 0;
    });
  },
  selectors: {
    selectDraft: ({ drafts }, enquiryId) => drafts[enquiryId] ?? '',
    selectIsUnsent: ({ unsent }, clientId) => clientId in unsent,
    selectNextToSend: ({ unsent }) => Object.values(unsent).find(({ refusal }) => !refusal),
    selectUnsent: createSelector(
      [({ unsent }) => unsent, (outbox, enquiryId) => enquiryId],
      (unsent, enquiryId) =>
        Object.values(unsent).filter((message) => message.enquiryId === enquiryId),
    ),
  },
});

export const {
  draftChanged,
  draftSuggested,
  messageQueued,
  sendingFailed,
  sendingRefused,
  unsentRemoved,
} = outboxSlice.actions;
export const { selectDraft, selectIsUnsent, selectNextToSend, selectUnsent } =
  outboxSlice.selectors;
