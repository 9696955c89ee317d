export const PHOTO_LIMITS = {
  longestEdge: 1600,
  bytes: 500_000,
  cardBytes: 36_000,
  uploadMegabytes: 15,
  accountMegabytes: 250,
  // Long enough for a form left half filled on a phone to find its photos again.
  unusedDays: 7,
};

/** Of the picture that chat apps show beside a link. */
export const PREVIEW_SIZE = { width: 1200, height: 630 };

/** The address of a stored photo's card-sized copy. */
export const cardPhotoUrl = (photoUrl) => photoUrl.replace(/\.jpg$/, '-card.webp');
