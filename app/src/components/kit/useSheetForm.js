import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSheetGuard } from './Sheet';

/** `useSchemaForm` inside a Sheet, which then asks before it discards any changes. */
export function useSheetForm(schema, defaultValues) {
  const form = useSchemaForm(schema, defaultValues);
  useSheetGuard(form.formState.isDirty);
  return form;
}
