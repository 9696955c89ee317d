import { deferred } from '../deferred';

export const estimatesRoutes = [
  {
    name: 'Calculator',
    component: deferred('CalculatorScreen'),
    path: 'calculator',
    audience: 'guest',
  },
];
