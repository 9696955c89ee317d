import { isSupportedCountry } from 'libphonenumber-js';
import { requireSecretWithPostgres } from '../installation.js';
import { fault, fine, note } from './findings.js';

const AND = new Intl.ListFormat('en-IN');

/** A note, if any of these settings has no value. */
function unless(settings, consequence) {
  const unset = Object.keys(settings).filter((name) => !settings[name]);
  return unset.length > 0 && note(`${consequence}; set ${AND.format(unset)}.`);
}

const checkLaunchSettings = ({ operator, storeApps, publicUrl }) => [
  unless(
    {
      OPERATOR_NAME: operator.name,
      OPERATOR_ADDRESS: operator.address,
      OPERATOR_CONTACT: operator.contact,
    },
    'The legal pages do not say in full who runs this service',
  ),
  unless(
    { GRIEVANCE_OFFICER: operator.grievanceOfficer, GRIEVANCE_CONTACT: operator.grievanceContact },
    'The legal pages do not say in full whom to complain to',
  ),
  publicUrl &&
    unless(
      { APPLE_TEAM_ID: storeApps.appleTeamId, ANDROID_CERT_SHA256: storeApps.androidCertificates },
      'Links can open in the browser though the app is installed',
    ),
];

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
    ...checkLaunchSettings(config),
  ].filter(Boolean);
  return findings.length > 0 ? findings : [fine('They are valid.')];
}
