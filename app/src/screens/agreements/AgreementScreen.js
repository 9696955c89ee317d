import { AgreementReview } from '../../components/agreements/AgreementReview';
import { deliveredPdf } from '../../components/agreements/deliveredPdf';
import { OwnAgreement } from '../../components/agreements/OwnAgreement';
import { SharePdfButton } from '../../components/documents/SharePdfButton';
import { QueryView, Screen } from '../../components/kit';
import { useUser } from '../../hooks/useUser';
import { useAgreementQuery } from '../../redux/api/agreementsApi';

export function AgreementScreen({ route }) {
  const user = useUser();
  const query = useAgreementQuery(route.params.id);
  const { currentData: shown } = query;
  const Content = shown?.userId === user.id ? OwnAgreement : AgreementReview;
  return (
    <Screen
      title="Agreement"
      actions={shown?.pdfUrl && <SharePdfButton {...deliveredPdf(shown)} />}
    >
      <QueryView query={query}>
        {(agreement) => <Content key={agreement.id} agreement={agreement} />}
      </QueryView>
    </Screen>
  );
}
