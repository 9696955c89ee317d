import { isSupportedCountry } from 'libphonenumber-js';
import { requireSecretWithPostgres } from '../installation.js';
import { fault, fine, note } from './findings.js';

/** What `readConfig` lets pass, because each setting is well formed by itself. */
export async function checkSettings(config) {
  requireSecretWithPostgres(config);
  const { phoneCountries, publicUrl, mapTileUrl, mapTileCredit } = config;
  const unknown = phoneCountries.find((country) => !isSupportedCountry(country));
  const findings = [
    unknown && fault(`${unknown} is not a country's code; correct PHONE_COUNTRIES.`),
    publicUrl?.startsWith('http:') &&
      note('PUBLIC_URL is not https, so codes and cards would cross the network unencrypted.'),
    mapTileUrl &&
      !mapTileCredit &&
      note('Most providers of map tiles require a credit; set MAP_TILE_CREDIT.'),
  ].filter(Boolean);
  return findings.length > 0 ? findings : [fine('They are valid.')];
}
