import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { payeeSchema, withPayeeNeeds, withRepeatedAccountNo } from '#domain/payments/payees.js';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSavePayeeMutation } from '../../redux/api/payeesApi';
import { EMPTY_BANK_FIELDS } from './BankFields';
import { usePayeeNeeds } from './IdentityFields';

const schema = withRepeatedAccountNo(payeeSchema);

/** The form for a new payee. `saveThen(onSaved)` makes its press handler. */
export function usePayeeForm(category) {
  const form = useSchemaForm(withPayeeNeeds(schema, usePayeeNeeds()), {
    category,
    name: '',
    reference: '',
    phone: '',
    pan: '',
    ...EMPTY_BANK_FIELDS,
  });
  const [savePayee] = useSavePayeeMutation();
  // It outlasts a successful save, so that going back to correct the details replaces them too.
  const [key] = useState(nanoid);

  const saveThen = (onSaved) =>
    form.submit(async ({ repeatedAccountNo, ...details }) =>
      onSaved(await savePayee({ key, ...details }).unwrap()),
    );

  return { ...form, saveThen };
}
