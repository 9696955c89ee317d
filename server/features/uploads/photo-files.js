import { cardPhotoUrl } from '#domain/listings/photos.js';

export const PHOTO_FOLDER = 'photos';

export const photoUrlFor = (name) => `/${PHOTO_FOLDER}/${name}.jpg`;

/** The keys of a photo's full and card-sized files, which mirror their addresses. */
export const fileKeysOf = (url) => [url, cardPhotoUrl(url)].map((address) => address.slice(1));

export async function writePhotoFiles({ files }, url, { full, card }) {
  const [fullKey, cardKey] = fileKeysOf(url);
  await Promise.all([files.write(fullKey, full), files.write(cardKey, card)]);
}

export const removePhotoFiles = ({ files }, url) =>
  Promise.all(fileKeysOf(url).map((key) => files.remove(key)));
