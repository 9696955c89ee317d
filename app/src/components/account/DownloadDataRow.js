import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants/theme';
import { useShareFile } from '../../hooks/useShareFile';
import { useWithFreshCode } from '../common/codes/FreshCode';
import { Row } from '../kit';

const FILE = { url: '/me/export?format=text', name: 'chaabi-data.txt', type: 'text/plain' };

export function DownloadDataRow() {
  const [share, isSharing] = useShareFile(useWithFreshCode());
  return (
    <Row
      icon="download"
      title="Download my data"
      detail="A file of what we keep about you"
      writes
      aria-busy={isSharing}
      disabled={isSharing}
      trailing={isSharing ? <ActivityIndicator aria-hidden color={colors.brand} /> : null}
      onPress={() => share(FILE)}
    />
  );
}
