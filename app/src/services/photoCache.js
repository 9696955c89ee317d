import { Image } from 'expo-image';
import { cardPhotoUrl } from '#domain/listings/photos.js';
import { API_URL } from '../constants/server';

const kept = new Set();

/** Fetches a photo's card-sized copy to the phone, so that it can be shown offline. */
export async function keepCardPhoto(url) {
  if (kept.has(url)) return;
  kept.add(url);
  if (!(await Image.prefetch(API_URL + cardPhotoUrl(url), 'disk'))) kept.delete(url);
}

/** Fetches card-sized copies ahead of showing them. It ends when each has come or failed. */
export const loadCardPhotos = (urls) =>
  Promise.all(urls.map((url) => Image.prefetch(API_URL + cardPhotoUrl(url))));

export async function forgetPhotos() {
  kept.clear();
  await Image.clearDiskCache();
}
