import { approve, postListing } from '../../support/listings.js';
import { everyone } from '../../support/permission-rows.js';

const ofListing = (route) => ({
  route,
  expect: everyone(),
  async prepare({ owner, staff }) {
    const { id } = await postListing(owner, { isPublic: true });
    await approve(staff, id);
    return { path: route.split(' ')[1].replace(':id', id) };
  },
});

const at = (route, path) => ({ route, expect: everyone(), prepare: () => ({ path }) });

export default [
  ofListing('GET /p/:id'),
  ofListing('GET /p/:id/photos'),
  ofListing('GET /p/:id/preview.jpg'),
  at('GET /in/:cityId', '/in/pune'),
  at('GET /in/:cityId/:locality', '/in/pune/viman-nagar'),
  at('GET /site/:name', '/site/icon.svg'),
  at('GET /sitemap-:name', '/sitemap-listings-1-of-1.xml'),
  { route: 'GET /sitemap.xml', expect: everyone() },
  { route: 'GET /robots.txt', expect: everyone() },
];
