import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ROLES } from '#domain/tenancies/parties.js';
import { useStartTenancyMutation } from '../../redux/api/tenanciesApi';
import { showFailure } from '../../services/toasts';
import { ActionSheet, Button, Prompt } from '../kit';

/** Opens a delivered agreement's rent book. It asks the user's side only if the server cannot tell. */
export function StartTenancy({ agreement }) {
  const navigation = useNavigation();
  const [startTenancy, { isLoading }] = useStartTenancyMutation();
  const [isAsking, setIsAsking] = useState(false);

  async function start(role) {
    const { data, error } = await startTenancy({ id: agreement.id, role });
    if (data) navigation.navigate('Tenancy', { id: data.id });
    else if (error.fields?.role) setIsAsking(true);
    else showFailure(error);
  }

  const sides = Object.entries(ROLES).map(([role, title]) => ({
    icon: 'user',
    title,
    detail: agreement[`${role}Name`],
    writes: true,
    onPress: () => start(role),
  }));
  return (
    <Prompt title="Keep a rent book" message="Reminders, payments and HRA receipts on these terms.">
      <Button
        kind="secondary"
        isSmall
        title="Start tenancy"
        writes
        isBusy={isLoading}
        onPress={() => start()}
      />
      <ActionSheet
        title="Which are you?"
        actions={sides}
        isOpen={isAsking}
        onClose={() => setIsAsking(false)}
      />
    </Prompt>
  );
}
