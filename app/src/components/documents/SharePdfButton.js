import { useShareFile } from '../../hooks/useShareFile';
import { IconButton } from '../kit';

export function SharePdfButton({ url, name }) {
  const [share, isSharing] = useShareFile();
  return (
    <IconButton
      icon="share"
      label="Share PDF"
      writes
      disabled={isSharing}
      onPress={() => share({ url, name, type: 'application/pdf' })}
    />
  );
}
