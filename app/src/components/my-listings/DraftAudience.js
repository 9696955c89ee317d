import { OPEN_WEB } from '../../constants/openWeb';
import { useChangeListingMutation } from '../../redux/api/listingsApi';
import { withToast } from '../../services/toasts';
import { SwitchRow } from '../kit';

/** A draft can be saved before the form's last step, so its menu shows the choice beside Submit. */
export function DraftAudience({ listing: { id, isPublic }, onChanged }) {
  const [change, { isLoading }] = useChangeListingMutation();

  async function choose(isOn) {
    const changed = await withToast(change({ id, isPublic: isOn }));
    if (changed) onChanged(changed);
  }

  return (
    <SwitchRow
      title={OPEN_WEB.show}
      detail={OPEN_WEB.meaning}
      writes
      disabled={isLoading}
      isOn={Boolean(isPublic)}
      onChange={choose}
    />
  );
}
