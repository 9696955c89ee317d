import { createSelector, createSlice } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

/** What the user has typed and the server does not have yet: drafts by thread, and unsent messages. */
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
    sendingStarted({ unsent }, { payload: { clientId, enquiryId, text } }) {
      unsent[clientId] = { clientId, enquiryId, text, isSending: true };
    },
    sendingFailed({ unsent }, { payload: clientId }) {
      if (unsent[clientId]) unsent[clientId].isSending = false;
    },
    unsentRemoved({ unsent }, { payload: clientId }) {
      delete unsent[clientId];
    },
  },
  extraReducers(builder) {
    // Whatever was on its way when the app closed has failed, as far as the phone can tell.
    builder.addCase(REHYDRATE, (outbox, { payload }) => {
      const { drafts, unsent = {} } = payload?.outbox ?? {};
      Object.assign(outbox.drafts, drafts);
      for (const message of Object.values(unsent)) {
        outbox.unsent[message.clientId] = { ...message, isSending: false };
      }
    });
  },
  selectors: {
    selectDraft: ({ drafts }, enquiryId) => drafts[enquiryId] ?? '',
    selectIsUnsent: ({ unsent }, clientId) => clientId in unsent,
    selectUnsent: createSelector(
      [({ unsent }) => unsent, (outbox, enquiryId) => enquiryId],
      (unsent, enquiryId) =>
        Object.values(unsent).filter((message) => message.enquiryId === enquiryId),
    ),
  },
});

export const { draftChanged, draftSuggested, sendingFailed, sendingStarted, unsentRemoved } =
  outboxSlice.actions;
export const { selectDraft, selectIsUnsent, selectUnsent } = outboxSlice.selectors;
