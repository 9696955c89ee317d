import { useState } from 'react';
import { useKeyed } from '../../hooks/useKeyed';
import { useActOnTenancyMutation } from '../../redux/api/tenanciesApi';
import { showSuccess, withToast } from '../../services/toasts';
import { useSheetForm, Button, Sheet, Text, useConfirm } from '../kit';

/**
 * @typedef {object} Action
 * @property {string} id The tenancy's.
 * @property {string} path
 * @property {string} [method] POST, unless given.
 * @property {string} done What the toast says afterwards.
 */

/** @param {{ action: Action, question?: object, onDone?: () => void }} props Also takes Button's. */
export function ActionButton({ action: { done, ...call }, question, onDone, ...buttonProps }) {
  const confirm = useConfirm();
  const [act, { isLoading }] = useActOnTenancyMutation();
  async function press() {
    if (question && !(await confirm({ ...question, isDestructive: true }))) return;
    if (await withToast(act(call), done)) onDone?.();
  }
  return <Button writes isBusy={isLoading} onPress={press} {...buttonProps} />;
}

function SheetForm({ message, schema, defaults, submitTitle, call, onSent, children }) {
  const act = useKeyed(useActOnTenancyMutation());
  const { control, submit, isSubmitting } = useSheetForm(schema, defaults);
  const send = submit(async (data) => onSent(await act({ ...call, data }).unwrap()));
  return (
    <>
      {message && <Text color="label">{message}</Text>}
      {children(control)}
      <Button title={submitTitle} writes isBusy={isSubmitting} onPress={send} />
    </>
  );
}

/**
 * Asks for an action's details in a sheet. `children` draws the fields, given the form's control.
 * @param {{ action: Action, onDone?: (tenancy: object) => void, form: { schema: object,
 *   defaults: object, submitTitle: string, message?: string } }} props Also takes Button's.
 */
export function FormButton({ action: { done, ...call }, form, onDone, children, ...buttonProps }) {
  const [isOpen, setIsOpen] = useState(false);
  function finish(tenancy) {
    setIsOpen(false);
    showSuccess(done);
    onDone?.(tenancy);
  }
  return (
    <>
      <Button kind="secondary" writes onPress={() => setIsOpen(true)} {...buttonProps} />
      <Sheet title={buttonProps.title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SheetForm {...form} call={call} onSent={finish}>
          {children}
        </SheetForm>
      </Sheet>
    </>
  );
}
