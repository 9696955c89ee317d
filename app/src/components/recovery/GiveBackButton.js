import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useProposeRecoveryMutation } from '../../redux/api/recoveryApi';
import { Button, Sheet } from '../kit';
import { VouchForm } from './VouchForm';

export function GiveBackButton({ account }) {
  const navigation = useNavigation();
  const [proposeRecovery] = useProposeRecoveryMutation();
  const [isOpen, setIsOpen] = useState(false);

  async function propose(values) {
    const { id } = await proposeRecovery({ userId: account.id, ...values }).unwrap();
    setIsOpen(false);
    navigation.navigate('Recovery', { id });
  }

  return (
    <>
      <Button kind="secondary" isSmall title="Give back" writes onPress={() => setIsOpen(true)} />
      <Sheet title="Give this account back" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <VouchForm
          asksForNumber
          message="Nothing changes until a colleague has checked and agreed too."
          submitTitle="Ask a colleague"
          onSubmit={propose}
        />
      </Sheet>
    </>
  );
}
