import { useNavigation } from '@react-navigation/native';
import { upiQrText } from '#domain/payments/upi.js';
import { Button, QrCode, Sheet, Text } from '../../kit';

/** For a landlord to hold out to their tenant. Also takes Sheet's props. */
export function UpiQrSheet({ tenancy: { upi, landlordName }, ...sheetProps }) {
  const navigation = useNavigation();
  function openSettings() {
    sheetProps.onClose();
    navigation.navigate('PayoutAccount');
  }
  return (
    <Sheet title="Your UPI QR code" {...sheetProps}>
      {upi ? (
        <>
          <QrCode text={upiQrText(upi.upiId, landlordName)} label={`QR code for ${upi.upiId}`} />
          <Text selectable variant="row" className="text-center">
            {upi.upiId}
          </Text>
          <Text color="muted" className="text-center">
            Your tenant scans this in any UPI app. Record the rent once your bank shows it.
          </Text>
        </>
      ) : (
        <>
          <Text color="label">
            You have no UPI ID in use. With one, your tenants pay with no fee.
          </Text>
          <Button title="Add UPI ID" writes onPress={openSettings} />
        </>
      )}
    </Sheet>
  );
}
