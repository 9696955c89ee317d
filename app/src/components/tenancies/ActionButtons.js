import { istDate } from '#domain/basics/time.js';
import { useActOnTenancyMutation } from '../../redux/api/tenanciesApi';
import { serverNow } from '../../services/serverClock';
import { withToast } from '../../services/toasts';
import { Button, useConfirm } from '../kit';
import { useFormSheet } from './useFormSheet';

/**
 * @typedef {object} Action
 * @property {string} id The tenancy's.
 * @property {string} path
 * @property {string} [method] POST, unless given.
 * @property {object} [data]
 * @property {string} done What the toast says afterwards.
 */

/** @param {{ action: Action, question?: object, onDone?: () => void }} props Also takes Button's. */
export function ActionButton({ action: { done, ...call }, question, onDone, ...buttonProps }) {
  const confirm = useConfirm();
  const [act, { isLoading }] = useActOnTenancyMutation();
  async function press() {
    if (question && !(await confirm({ isDestructive: true, ...question }))) return;
    if (await withToast(act(call), done)) onDone?.();
  }
  return <Button writes isBusy={isLoading} onPress={press} {...buttonProps} />;
}

/**
 * Opens a form in a sheet.
 * @param {{ form: (today: string) => import('./useFormSheet').Form }} props Also takes Button's.
 */
export function FormButton({ form, ...buttonProps }) {
  const [open, sheet] = useFormSheet();
  const press = () => open({ title: buttonProps.title, ...form(istDate(serverNow())) });
  return (
    <>
      <Button kind="secondary" writes onPress={press} {...buttonProps} />
      {sheet}
    </>
  );
}
