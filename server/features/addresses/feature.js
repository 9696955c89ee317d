import { removeAddressesOfAccount } from './addresses.js';
import { addressRoutes } from './routes.js';

export default { routes: [addressRoutes], on: { accountDeleted: removeAddressesOfAccount } };
