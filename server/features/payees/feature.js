import { payeeRoutes, payoutAccountRoutes } from './routes.js';

// A deleted account's payees go with its payments: see ../payments/retention.js.
export default { routes: [payeeRoutes, payoutAccountRoutes] };
