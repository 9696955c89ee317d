import { comparedIds } from '#domain/sharing/comparison.js';
import { SignInPage } from '../../components/account/SignInPage';
import { OwnComparison } from '../../components/shortlist/OwnComparison';
import { SharedComparison } from '../../components/shortlist/SharedComparison';
import { useUser } from '../../hooks/useUser';

export function CompareScreen({ route }) {
  const user = useUser();
  const ids = route.params?.ids;
  if (ids) return <SharedComparison ids={comparedIds(ids)} />;
  return user ? <OwnComparison /> : <SignInPage purpose="Compare" />;
}
