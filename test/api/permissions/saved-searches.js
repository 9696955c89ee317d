import { ownerOnly, signedIn } from '../../support/permission-rows.js';
import { rowsAbout } from '../../support/rows-about.js';

const body = {
  filters: {
    cityId: 'pune',
    purpose: 'rent',
    locality: 'Baner',
    rooms: '2,3',
    priceMax: '40000',
    areaMin: '600',
    availableFrom: '2030-01-01',
    bbox: '73.7,18.4,74,18.7',
  },
};
const onSearch = rowsAbout(({ owner }) => owner.post('/saved-searches', body));

export default [
  { route: 'POST /saved-searches', expect: signedIn(201), prepare: () => ({ body }) },
  { route: 'GET /saved-searches', expect: signedIn() },
  onSearch('DELETE /saved-searches/:id', ownerOnly()),
];
