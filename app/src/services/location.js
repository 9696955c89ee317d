import * as Location from 'expo-location';
import { MINUTE, SECOND } from '#domain/basics/time.js';

const PATIENCE = 15 * SECOND;

/** Indoors a phone can wait for a fix for ever. */
function freshFix(accuracy) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, PATIENCE, null);
    Location.getCurrentPositionAsync({ accuracy })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function locate(getPermission, getFix) {
  try {
    const fix = (await getPermission()).granted && (await getFix());
    return fix ? { lat: fix.coords.latitude, lng: fix.coords.longitude } : null;
  } catch {
    // Location is switched off, which leaves the user the same choices as a refusal.
    return null;
  }
}

/**
 * Where the phone is, asking for permission if need be.
 * @returns {Promise<{ lat: number, lng: number } | null>} Null when refused or unknown.
 */
export const askForPosition = () =>
  locate(Location.requestForegroundPermissionsAsync, () => freshFix(Location.Accuracy.High));

/** Roughly where the phone is, or null. It never puts a question to the user. */
export const positionIfAllowed = () =>
  locate(Location.getForegroundPermissionsAsync, async () => {
    if (!(await Location.hasServicesEnabledAsync())) return null;
    const recent = await Location.getLastKnownPositionAsync({ maxAge: 10 * MINUTE });
    return recent ?? freshFix(Location.Accuracy.Balanced);
  });
