import { useShareFile } from '../../../hooks/useShareFile';
import { Button, IconButton } from '../../kit';

/** An icon for a header, or with `hasTitle` a button for a page. */
export function SharePdfButton({ url, name, hasTitle }) {
  const [share, isSharing] = useShareFile();
  const action = {
    icon: 'share',
    writes: true,
    onPress: () => share({ url, name, type: 'application/pdf' }),
  };
  return hasTitle ? (
    <Button kind="secondary" title="Share PDF" isBusy={isSharing} {...action} />
  ) : (
    <IconButton label="Share PDF" disabled={isSharing} {...action} />
  );
}
