import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { canMove } from '#domain/basics/lifecycle.js';
import { lenderResponseSchema } from '#domain/loans/input.js';
import { LOAN_LIFECYCLE } from '#domain/loans/lifecycle.js';
import { Claimed } from '../../components/common/staff/Claimed';
import { CustomerCard } from '../../components/common/staff/CustomerCard';
import { StaffHistory } from '../../components/common/staff/StaffHistory';
import { useNextInQueue } from '../../components/common/staff/useNextInQueue';
import {
  Body,
  Button,
  ButtonRow,
  QueryView,
  Screen,
  TextField,
  useConfirm,
  useLeaveGuard,
} from '../../components/kit';
import { LoanCard } from '../../components/loans/LoanCard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUser } from '../../hooks/useUser';
import { useRecordLenderResponseMutation, useStaffLoanQuery } from '../../redux/api/loansApi';
import { showSuccess } from '../../services/toasts';

const RESPONSES = [
  { move: 'decline', title: 'Declined', kind: 'secondary' },
  { move: 'contact', title: 'Contacted', kind: 'primary' },
];

const DECLINE_QUESTION = {
  title: 'Has the lender declined?',
  message: 'The customer is told, and the request cannot be reopened.',
  confirmTitle: 'Yes, mark it declined',
  isDestructive: true,
};

function HandledLoan({ loan }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const user = useUser();
  const openNext = useNextInQueue('loans');
  const [recordResponse] = useRecordLenderResponseMutation();
  const form = useSchemaForm(lenderResponseSchema, { note: '' });
  const markSaved = useLeaveGuard(form.hasChanges);
  const responses = RESPONSES.filter(({ move }) =>
    canMove(LOAN_LIFECYCLE, loan.status, move, 'staff'),
  );
  const canRespond = responses.length > 0 && loan.userId !== user.id;

  const record = (move) =>
    form.submit(async ({ note }) => {
      if (move === 'decline' && !(await confirm(DECLINE_QUESTION))) return;
      await recordResponse({ id: loan.id, version: loan.version, move, note }).unwrap();
      showSuccess('Response recorded');
      markSaved();
      if (loan.dueAt) await openNext();
      else navigation.goBack();
    });

  const footer = canRespond && (
    <Claimed itemId={loan.id}>
      <ButtonRow>
        {responses.map(({ move, ...look }) => (
          <Button
            key={move}
            {...look}
            className="grow"
            writes
            disabled={form.isSubmitting}
            onPress={record(move)}
          />
        ))}
      </ButtonRow>
    </Claimed>
  );
  return (
    <Body footer={footer}>
      <View className="gap-3">
        <CustomerCard request={loan} />
        <LoanCard loan={loan} />
      </View>
      {canRespond && (
        <TextField
          isRequired
          multiline
          control={form.control}
          name="note"
          label="Lender’s response"
          hint="The customer sees this note"
        />
      )}
      <StaffHistory itemId={loan.id} />
    </Body>
  );
}

export function StaffLoanScreen({ route }) {
  return (
    <Screen title="Loan request">
      <QueryView query={useStaffLoanQuery(route.params.id)}>
        {(loan) => <HandledLoan loan={loan} />}
      </QueryView>
    </Screen>
  );
}
