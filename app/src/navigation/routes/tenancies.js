import { LettingsScreen } from '../../screens/tenancies/LettingsScreen';
import { NewTenancyScreen } from '../../screens/tenancies/NewTenancyScreen';
import { RentEntriesScreen } from '../../screens/tenancies/RentEntriesScreen';
import { RentMonthScreen } from '../../screens/tenancies/RentMonthScreen';
import { TenanciesScreen } from '../../screens/tenancies/TenanciesScreen';
import { TenancyScreen } from '../../screens/tenancies/TenancyScreen';

export const tenanciesRoutes = [
  { name: 'Tenancies', component: TenanciesScreen, path: 'tenancies' },
  { name: 'Lettings', component: LettingsScreen, path: 'lettings' },
  { name: 'NewTenancy', component: NewTenancyScreen, path: 'tenancies/new' },
  { name: 'Tenancy', component: TenancyScreen, path: 'tenancies/:id' },
  { name: 'RentEntries', component: RentEntriesScreen, path: 'tenancies/:id/entries' },
  { name: 'RentMonth', component: RentMonthScreen, path: 'tenancies/:id/:month' },
];
