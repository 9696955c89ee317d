// Where things are on the open web. Put the installation's public address before a path to share it.

export const listingPath = (id) => `/p/${id}`;

export const cityPath = (cityId) => `/in/${cityId}`;

export const photosPath = (id) => `${listingPath(id)}/photos`;

/** The picture that chat apps show beside a listing's link. */
export const previewPath = (id) => `${listingPath(id)}/preview.jpg`;
