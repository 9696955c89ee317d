import { deferred } from '../deferred';

export const tenanciesRoutes = [
  { name: 'Tenancies', component: deferred('TenanciesScreen'), path: 'tenancies' },
  { name: 'Lettings', component: deferred('LettingsScreen'), path: 'lettings' },
  { name: 'NewTenancy', component: deferred('NewTenancyScreen'), path: 'tenancies/new' },
  { name: 'Tenancy', component: deferred('TenancyScreen'), path: 'tenancies/:id' },
  { name: 'RentEntries', component: deferred('RentEntriesScreen'), path: 'tenancies/:id/entries' },
  { name: 'RentMonth', component: deferred('RentMonthScreen'), path: 'tenancies/:id/:month' },
];
