import { zodResolver } from '@hookform/resolvers/zod';
import { useEdits } from './useEdits';
import { useSubmittedForm } from './useSubmittedForm';

/** `useSubmittedForm`, checked by one of the domain's schemas. */
export const useSchemaForm = (schema, defaultValues) =>
  useSubmittedForm({ resolver: zodResolver(schema), defaultValues });

/**
 * `useSchemaForm` for something that is already stored: see `useEdits`. Its `submitEdits` is like
 * `submit`, but gives the action only what was edited here.
 */
export function useEditForm(schema, stored, linkedFields) {
  const form = useSchemaForm(schema, stored);
  const editsAmong = useEdits(form, stored, linkedFields);
  return { ...form, submitEdits: (action) => form.submit((values) => action(editsAmong(values))) };
}
