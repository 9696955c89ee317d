import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PdfViewer } from '../../components/common/documents/PdfViewer';
import { SharePdfButton } from '../../components/common/documents/SharePdfButton';
import { Screen } from '../../components/kit';

export function DocumentScreen({ route }) {
  const { url = '', title = 'Document', name = `${title}.pdf` } = route.params ?? {};
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen title={title} pageTitle="Document" actions={<SharePdfButton url={url} name={name} />}>
      <PdfViewer key={url} url={url} title={title} bottomInset={bottom} />
    </Screen>
  );
}
