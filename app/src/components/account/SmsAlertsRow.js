import { useUser } from '../../hooks/useUser';
import { useChangeProfileMutation } from '../../redux/api/accountApi';
import { withToast } from '../../services/toasts';
import { SwitchRow } from '../kit';

export function SmsAlertsRow() {
  const user = useUser();
  const [changeProfile, { isLoading, originalArgs }] = useChangeProfileMutation();
  return (
    <SwitchRow
      writes
      icon="message-square"
      title="SMS alerts"
      detail="Enquiries, approvals, quotes, agreements and rent due"
      isOn={(isLoading ? originalArgs : user).smsAlerts}
      onChange={(smsAlerts) => withToast(changeProfile({ smsAlerts }))}
    />
  );
}
