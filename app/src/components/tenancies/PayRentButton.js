import { useNavigation } from '@react-navigation/native';
import { Button } from '../kit';

export function PayRentButton({ tenancyId, month, ...buttonProps }) {
  const navigation = useNavigation();
  return (
    <Button
      title="Pay rent"
      writes
      onPress={() => navigation.push('Pay', { tenancyId, month })}
      {...buttonProps}
    />
  );
}
