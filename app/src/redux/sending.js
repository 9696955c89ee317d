import { SECOND } from '#domain/basics/time.js';
import { showFailure } from '../services/toasts';
import { enquiriesApi, showMessage } from './api/enquiriesApi';
import { selectIsUnsent, sendingFailed, sendingRefused } from './slices/outboxSlice';

const PAUSES = [0, 1, 2, 4, 8, 15].map((seconds) => seconds * SECOND);

export const pauseBefore = ({ failures }) => PAUSES[failures] ?? PAUSES.at(-1);

/** An outage passes, but a message that the server keeps choking on must not hold up the rest. */
function isRefusal({ status }, { failures }) {
  if (status === 500) return failures >= PAUSES.length;
  return status >= 400 && status < 500 && ![408, 429].includes(status);
}

/** One try at sending a message. Its `clientId` makes any number of them store it once. */
export const deliver = (message) => async (dispatch, getState) => {
  const { enquiryId, clientId } = message;
  const { data, error } = await dispatch(
    enquiriesApi.endpoints.sendMessage.initiate(message, { track: false }),
  );
  // Its live echo, a discard or a sign-out may have come first.
  if (!selectIsUnsent(getState(), clientId)) return;
  if (data) dispatch(showMessage(enquiryId, data));
  else if (isRefusal(error, message)) {
    dispatch(sendingRefused({ clientId, refusal: error.message }));
    showFailure({ message: 'A message was not sent' });
  } else dispatch(sendingFailed(clientId));
};
