import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { canDelete } from '#domain/tenancies/parties.js';
import { useDeleteTenancyMutation } from '../../redux/api/tenanciesApi';
import { withToast } from '../../services/toasts';
import { Button, Card, Fact, useConfirm } from '../kit';
import { ChangeHistory } from './Changes';
import { MoneyTerms } from './MoneyTerms';
import { Sharing } from './Sharing';

const DELETE_QUESTION = {
  title: 'Delete this tenancy?',
  message:
    'Its book and receipts go for good. If only a term is wrong, change it from the menu instead.',
  confirmTitle: 'Yes, delete it',
  isDestructive: true,
};

function DeleteButton({ id }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [deleteTenancy, { isLoading }] = useDeleteTenancyMutation();
  async function askThenDelete() {
    if (!(await confirm(DELETE_QUESTION))) return;
    if (await withToast(deleteTenancy(id), 'Tenancy deleted')) navigation.goBack();
  }
  return (
    <Button
      kind="quietDanger"
      title="Delete tenancy"
      writes
      isBusy={isLoading}
      onPress={askThenDelete}
    />
  );
}

export function Terms({ tenancy }) {
  return (
    <View className="gap-3">
      <Sharing tenancy={tenancy} />
      <Card isOutlined>
        <Fact label="Landlord" value={tenancy.landlordName} />
        <Fact label="Tenant" value={tenancy.tenantName} />
        <Fact label="Address" value={tenancy.address} />
        <MoneyTerms tenancy={tenancy} />
      </Card>
      <ChangeHistory tenancy={tenancy} />
      {canDelete(tenancy) && <DeleteButton id={tenancy.id} />}
    </View>
  );
}
