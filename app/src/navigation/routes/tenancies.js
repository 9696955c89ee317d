import { NewTenancyScreen } from '../../screens/tenancies/NewTenancyScreen';
import { RentMonthScreen } from '../../screens/tenancies/RentMonthScreen';
import { TenanciesScreen } from '../../screens/tenancies/TenanciesScreen';
import { TenancyScreen } from '../../screens/tenancies/TenancyScreen';

export const tenanciesRoutes = [
  { name: 'Tenancies', component: TenanciesScreen, path: 'tenancies' },
  { name: 'NewTenancy', component: NewTenancyScreen, path: 'tenancies/new' },
  { name: 'Tenancy', component: TenancyScreen, path: 'tenancies/:id' },
  { name: 'RentMonth', component: RentMonthScreen, path: 'tenancies/:id/:month' },
];
