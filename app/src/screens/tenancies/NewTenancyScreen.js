import { USUAL_PERIODS } from '#domain/agreements/input.js';
import { tenancySchema } from '#domain/tenancies/input.js';
import { Body, Button, FieldError, Screen, useLeaveGuard } from '../../components/kit';
import { TenancyFields } from '../../components/tenancies/TenancyFields';
import { useKeyed } from '../../hooks/useKeyed';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useCreateTenancyMutation } from '../../redux/api/tenanciesApi';

const BLANK = Object.fromEntries(Object.keys(tenancySchema.shape).map((name) => [name, '']));

export function NewTenancyScreen({ navigation, route }) {
  const role = route.params?.role ?? 'tenant';
  const form = useSchemaForm(tenancySchema, {
    ...BLANK,
    ...USUAL_PERIODS,
    role,
    isFirstMonthByDay: false,
  });
  const createTenancy = useKeyed(useCreateTenancyMutation());
  const allowLeaving = useLeaveGuard(form.hasChanges);
  const submit = form.submit(async (terms) => {
    const { id } = await createTenancy(terms).unwrap();
    allowLeaving();
    navigation.replace('Tenancy', { id });
  });
  return (
    <Screen title="Add tenancy">
      <Body
        footer={
          <>
            {Object.keys(form.formState.errors).length > 0 && (
              <FieldError message="Check the fields marked in red" />
            )}
            <Button title="Open rent book" writes isBusy={form.isSubmitting} onPress={submit} />
          </>
        }
      >
        <TenancyFields control={form.control} />
      </Body>
    </Screen>
  );
}
