import { showFailure } from '../services/toasts';
import { enquiriesApi, showMessage } from './api/enquiriesApi';
import { selectIsUnsent, sendingFailed, sendingStarted, unsentRemoved } from './slices/outboxSlice';

// Messages go one at a time, so that they are stored in the order in which they were typed.
let queue = Promise.resolve();

const deliver = (message) => async (dispatch, getState) => {
  // A sign-out may have emptied the outbox while this waited its turn.
  if (!selectIsUnsent(getState(), message.clientId)) return;
  const { data, error } = await dispatch(
    enquiriesApi.endpoints.sendMessage.initiate(message, { track: false }),
  );
  if (data) {
    dispatch(showMessage(message.enquiryId, data));
    dispatch(unsentRemoved(message.clientId));
  } else if (selectIsUnsent(getState(), message.clientId)) {
    dispatch(sendingFailed(message.clientId));
    showFailure(error);
  }
};

/**
 * Sends a message, or sends it again. It stays in the outbox until the server has it.
 * @param {{ enquiryId: string, clientId: string, text: string }} message
 */
export const send = (message) => (dispatch) => {
  dispatch(sendingStarted(message));
  queue = queue.then(() => dispatch(deliver(message)));
};
