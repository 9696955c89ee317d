import { useState } from 'react';
import { payeeSchema, withRepeatedAccountNo } from '#domain/payments/payees.js';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useRemovePayeeMutation, useSavePayeeMutation } from '../../redux/api/payeesApi';
import { serverNow } from '../../services/serverClock';
import { EMPTY_BANK_FIELDS } from './BankFields';

const schema = withRepeatedAccountNo(payeeSchema);

/** The form for a new payee. `saveThen(onSaved)` makes its press handler. */
export function usePayeeForm(category) {
  const form = useSchemaForm(schema, { category, name: '', reference: '', ...EMPTY_BANK_FIELDS });
  const [savePayee] = useSavePayeeMutation();
  const [removePayee] = useRemovePayeeMutation();
  const [openedAt] = useState(serverNow);
  const [createdId, setCreatedId] = useState(null);

  const saveThen = (onSaved) =>
    form.submit(async ({ repeatedAccountNo, ...details }) => {
      const payee = await savePayee(details).unwrap();
      // Going back to correct the details must not leave the wrong ones among the saved payees.
      if (createdId && createdId !== payee.id) removePayee(createdId);
      setCreatedId(new Date(payee.createdAt) > openedAt ? payee.id : null);
      onSaved(payee);
    });

  return { ...form, saveThen };
}
