import { deferred } from '../deferred';

export const agreementsRoutes = [
  { name: 'Agreements', component: deferred('AgreementsScreen'), path: 'agreements' },
  {
    name: 'RequestAgreement',
    component: deferred('RequestAgreementScreen'),
    path: 'agreements/new',
  },
  { name: 'Agreement', component: deferred('AgreementScreen'), path: 'agreements/:id' },
  {
    name: 'CorrectAgreement',
    component: deferred('CorrectAgreementScreen'),
    path: 'agreements/:id/details',
    audience: 'staff',
  },
  { name: 'Document', component: deferred('DocumentScreen'), path: 'document' },
];
