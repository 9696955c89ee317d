import { useState } from 'react';
import { useKeyed } from '../../hooks/useKeyed';
import { useActOnTenancyMutation } from '../../redux/api/tenanciesApi';
import { showSuccess } from '../../services/toasts';
import { useSheetForm, Button, Sheet, Text } from '../kit';

/**
 * @typedef {object} Form
 * @property {string} [title] If not that of the button which opens it.
 * @property {string} [message]
 * @property {import('zod').ZodType} schema
 * @property {object} defaults
 * @property {(control: object) => import('react').ReactNode} [fields]
 * @property {(values: object) => object} [toBody] What to send, if not the clean values.
 * @property {string} submitTitle
 * @property {import('./ActionButtons').Action} action
 * @property {(tenancy: object) => void} [onDone]
 */

function SheetForm({ form, onClose }) {
  const { message, schema, defaults, fields, toBody = (values) => values, submitTitle } = form;
  const { done, ...call } = form.action;
  const act = useKeyed(useActOnTenancyMutation());
  const { control, submit, isSubmitting } = useSheetForm(schema, defaults);
  const send = submit(async (values) => {
    const { data: tenancy, error } = await act({ ...call, data: toBody(values) });
    // A form made on terms that have since changed could never be sent.
    if (!error || error.code === 'stale_terms') onClose();
    if (error) throw error;
    showSuccess(done);
    form.onDone?.(tenancy);
  });
  return (
    <>
      {message && <Text color="label">{message}</Text>}
      {fields?.(control)}
      <Button title={submitTitle} writes isBusy={isSubmitting} onPress={send} />
    </>
  );
}

/**
 * A sheet for any of a tenancy's forms. It keeps the form that it was opened with, so that news from
 * the other party cannot make its title say one thing and its fields another.
 * @returns {[open: (form: Form) => void, sheet: import('react').ReactNode]}
 */
export function useFormSheet() {
  const [{ form, isOpen, count }, setState] = useState({ isOpen: false, count: 0 });
  const close = () => setState((state) => ({ ...state, isOpen: false }));
  const open = (form) => setState({ form, isOpen: true, count: count + 1 });
  return [
    open,
    <Sheet key="sheet" title={form?.title} isOpen={isOpen} onClose={close}>
      {form && <SheetForm key={count} form={form} onClose={close} />}
    </Sheet>,
  ];
}
