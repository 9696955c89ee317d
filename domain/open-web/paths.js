// Where things are on the open web. Put the installation's public address before a path to share it.

export const listingPath = (id) => `/p/${id}`;

export const cityPath = (cityId) => `/in/${cityId}`;
