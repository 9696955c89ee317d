import { useNavigation } from '@react-navigation/native';
import { USUAL_PERIODS } from '#domain/agreements/input.js';
import { groupDigits } from '#domain/basics/words.js';
import { tenancySchema } from '#domain/tenancies/input.js';
import { useStartingDetails } from '../../components/agreements/useStartingDetails';
import {
  Body,
  Button,
  FieldError,
  FormSkeleton,
  Screen,
  useLeaveGuard,
} from '../../components/kit';
import { TenancyFields } from '../../components/tenancies/TenancyFields';
import { useKeyed } from '../../hooks/useKeyed';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useOpenDealsBookMutation } from '../../redux/api/dealsApi';
import { useCreateTenancyMutation } from '../../redux/api/tenanciesApi';

const BLANK = Object.fromEntries(Object.keys(tenancySchema.shape).map((name) => [name, '']));

function TenancyForm({ known, save }) {
  const navigation = useNavigation();
  const form = useSchemaForm(tenancySchema, {
    ...BLANK,
    ...USUAL_PERIODS,
    isFirstMonthByDay: false,
    ...known,
  });
  const allowLeaving = useLeaveGuard(form.hasChanges);
  const submit = form.submit(async (terms) => {
    const { id } = await save(terms).unwrap();
    allowLeaving();
    navigation.replace('Tenancy', { id });
  });
  return (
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
  );
}

function FromNothing({ role }) {
  return <TenancyForm known={{ role }} save={useKeyed(useCreateTenancyMutation())} />;
}

function FromDeal({ role, ...params }) {
  const openBook = useKeyed(useOpenDealsBookMutation());
  const { details, listing } = useStartingDetails(params);
  if (!details) return <FormSkeleton />;
  const { cityId, use, ...terms } = details;
  const maintenance = groupDigits(listing?.maintenance || '');
  return (
    <TenancyForm
      known={{ ...terms, role, maintenance }}
      save={(values) => openBook({ ...values, listingId: params.listingId })}
    />
  );
}

export function NewTenancyScreen({ route }) {
  const Form = route.params?.listingId ? FromDeal : FromNothing;
  return (
    <Screen title="Add tenancy">
      <Form role="tenant" {...route.params} />
    </Screen>
  );
}
