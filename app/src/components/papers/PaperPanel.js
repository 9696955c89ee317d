import { useNavigation } from '@react-navigation/native';
import { PAPERS_SEEN } from '#domain/trust/papers.js';
import { useListingPaperQuery } from '../../redux/api/trustApi';
import { Button, Pill } from '../kit';

/** On a listing's review. A paper has a decision of its own, which approving does not make. */
export function PaperPanel({ listing }) {
  const navigation = useNavigation();
  const paper = useListingPaperQuery(listing.id).currentData?.paper;
  if (listing.papersSeenAt) return <Pill tone="good" icon="shield" label={PAPERS_SEEN} />;
  if (paper?.status !== 'waiting') return null;
  return (
    <Button
      kind="secondary"
      isSmall
      icon="file-text"
      title="Check the owner’s paper"
      onPress={() => navigation.navigate('StaffPaper', { id: paper.id })}
    />
  );
}
