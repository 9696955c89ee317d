import { useNavigation } from '@react-navigation/native';
import { Row } from '../kit';

const TITLES = {
  payment: 'Get help with this payment',
  booking: 'Get help with this booking',
  agreement: 'Get help with this agreement',
  listing: 'Get help with this listing',
};

/**
 * A row that starts a conversation with staff about the thing on this page.
 * @param {{ about: keyof TITLES, id: string }} props Also takes Row's.
 */
export function GetHelp({ about, id, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <Row
      icon="life-buoy"
      title={TITLES[about]}
      onPress={() => navigation.navigate('AskForHelp', { about, id })}
      {...rowProps}
    />
  );
}
