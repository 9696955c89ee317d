// Where the pages lead into the app.
import { queryString } from '#domain/search/filters.js';

export const APP = {
  home: '/app/',
  post: '/app/post',
  calculator: '/app/calculator',
  privacy: '/app/privacy',
  terms: '/app/terms',
  listing: (id) => `/app/listings/${id}`,
  contact: (id) => `/app/listings/${id}?do=contact`,
  search: (search) => `/app/search?${queryString(search)}`,
};
