import { Switch } from 'react-native';
import { colors } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUser } from '../../hooks/useUser';
import { useChangeProfileMutation } from '../../redux/api/accountApi';
import { withToast } from '../../services/toasts';
import { Row } from '../kit';

export function SmsAlertsRow() {
  const user = useUser();
  const isOnline = useIsOnline();
  const [changeProfile, { isLoading, originalArgs }] = useChangeProfileMutation();
  return (
    <Row
      icon="message-square"
      title="SMS alerts"
      detail="Enquiries, approvals, quotes, agreements and rent due"
      trailing={
        <Switch
          aria-label="SMS alerts"
          value={(isLoading ? originalArgs : user).smsAlerts}
          disabled={!isOnline}
          onValueChange={(smsAlerts) => withToast(changeProfile({ smsAlerts }))}
          trackColor={{ false: colors.outline, true: colors.brand }}
          thumbColor={colors.white}
          activeThumbColor={colors.white}
        />
      }
    />
  );
}
