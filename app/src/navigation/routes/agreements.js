import { AgreementScreen } from '../../screens/agreements/AgreementScreen';
import { AgreementsScreen } from '../../screens/agreements/AgreementsScreen';
import { CorrectAgreementScreen } from '../../screens/agreements/CorrectAgreementScreen';
import { RequestAgreementScreen } from '../../screens/agreements/RequestAgreementScreen';
import { DocumentScreen } from '../../screens/documents/DocumentScreen';

export const agreementsRoutes = [
  { name: 'Agreements', component: AgreementsScreen, path: 'agreements' },
  { name: 'RequestAgreement', component: RequestAgreementScreen, path: 'agreements/new' },
  { name: 'Agreement', component: AgreementScreen, path: 'agreements/:id' },
  {
    name: 'CorrectAgreement',
    component: CorrectAgreementScreen,
    path: 'agreements/:id/details',
    audience: 'staff',
  },
  { name: 'Document', component: DocumentScreen, path: 'document' },
];
