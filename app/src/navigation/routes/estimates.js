import { CalculatorScreen } from '../../screens/estimates/CalculatorScreen';

export const estimatesRoutes = [
  { name: 'Calculator', component: CalculatorScreen, path: 'calculator' },
];
