import { useNavigation } from '@react-navigation/native';
import { Button, Notice } from '../kit';

/** What a right code for a suspended number leads to. */
export function Suspended({ refusal }) {
  const navigation = useNavigation();
  return (
    <>
      <Notice tone="bad" title={refusal.message}>
        If you think that this is a mistake, tell us and our team will look again.
      </Notice>
      <Button title="Write to us" onPress={() => navigation.navigate('AskForHelp')} />
    </>
  );
}
