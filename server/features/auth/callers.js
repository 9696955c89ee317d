import { addressKey } from '../../plumbing/limits/addresses.js';
import { knownDeviceOf } from './devices.js';
import { tokenOf } from './guard.js';

/**
 * Who is asking for a code, or giving one.
 *
 * @typedef {object} Caller
 * @property {string} address An `addressKey`.
 * @property {boolean} [isUnlimited] Its address is not held to a number of unused codes.
 * @property {object} [user]
 * @property {string[]} [deviceTokens]
 */

/** An open route takes a bad token for none. */
const userIfSignedIn = (request) =>
  request.server.userOfToken(tokenOf(request)).catch((error) => {
    if (error.code !== 'not_signed_in') throw error;
  });

/** @returns {Promise<Caller>} */
export async function callerOf(request) {
  const { config } = request.server.services;
  return {
    address: addressKey(config, request),
    isUnlimited: config.isUnlimitedAddress?.(request),
    user: request.user ?? (await userIfSignedIn(request)),
    deviceTokens: request.body?.deviceTokens,
  };
}

/** The id of the session or device by which a caller has held this number before, if it has. */
export const knownAs = async (services, phone, { user, deviceTokens }) =>
  user?.phoneE164 === phone ? user.sessionId : knownDeviceOf(services, { phone, deviceTokens });
