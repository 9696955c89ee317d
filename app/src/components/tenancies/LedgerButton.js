import { useShareFile } from '../../hooks/useShareFile';
import { Button } from '../kit';

/** @param {{ of: string }} props The path of a tenancy, or of the rent roll. Also takes Button's. */
export function LedgerButton({ of, ...buttonProps }) {
  const [share, isSharing] = useShareFile();
  return (
    <Button
      kind="secondary"
      title="Export ledger (CSV)"
      icon="download"
      writes
      isBusy={isSharing}
      onPress={() => share({ url: `${of}/ledger.csv`, name: 'rent-ledger.csv', type: 'text/csv' })}
      {...buttonProps}
    />
  );
}
