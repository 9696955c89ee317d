/** Every event that a feature can announce, and what it carries. */
const EVENTS = {
  /** A right code has been given. Announced outside any transaction; a reaction may refuse. */
  signingIn: ['phoneE164', 'answer'],
  signedIn: ['user'],
  /** Comes first in a deletion, while all that the account has can still be read. */
  accountDeleting: ['user'],
  /** `removeFile(key)` erases a stored file once the deletion has committed. */
  accountDeleted: ['user', 'removeFile'],
  /** `formerPhone` is null for an account that had no number. */
  numberChanged: ['user', 'formerPhone'],
  inboxOpening: ['user'],

  photoStored: ['url', 'bytes'],
  photoRoomNeeded: ['user'],

  listingSubmitted: ['listing'],
  /** `isFirst` is true once after it is posted, and once after each relisting. */
  listingApproved: ['listing', 'before', 'isFirst'],
  listingEdited: ['listing', 'before'],
  /** `toEnquiryId` comes too when one has gone to the seeker of that enquiry. */
  listingsClosed: ['listings'],
  listingReopened: ['listing'],
  listingDeleted: ['listing'],
  /** Their owner's account has gone, and with it whatever would amount to an address. */
  listingsCleared: ['ids'],

  /** Announced outside any transaction, and search waits: a reaction may make no query. */
  searchFoundNothing: ['filters'],
  /** Announced outside any transaction, once they have gone: a reaction may not fail. */
  textsSent: ['count'],

  enquiryOpened: ['enquiry'],
  /** Its owner has written for the first time since it was opened or reopened. */
  enquiryAnswered: ['enquiry'],

  agreementCorrected: ['agreement', 'before'],

  providerEdited: ['provider'],

  /** A change has begun its wait or ended it, as its `status` says. */
  changeUpdated: ['change'],

  /** A webhook has named a payee, by either name. Announced outside any transaction. */
  payeeQueried: ['payeeId', 'payeeRef'],
  payoutAccountReady: ['userId', 'last4'],
  upiIdRemoved: ['userId', 'last4'],

  paymentStarting: ['payment'],
  paymentSettled: ['payment'],
  paymentFailed: ['payment'],
  paymentRefunded: ['payment'],
};

function requireEvent(name) {
  if (!Object.hasOwn(EVENTS, name)) throw new Error(`There is no event named ${name}`);
  return EVENTS[name];
}

/** Stops a start on a reaction that could never run. */
export const checkReactions = (features) =>
  features.flatMap(({ on = {} }) => Object.keys(on)).forEach(requireEvent);

/** Lets every feature react to an event, one after another, in the caller's transaction. */
export async function announce(services, name, event) {
  const missing = requireEvent(name).find((part) => !(part in event));
  if (missing) throw new Error(`The event ${name} lacks its ${missing}`);
  for (const feature of services.features) await feature.on?.[name]?.(services, event);
}
