import { useEffect, useRef } from 'react';
import { get, useForm } from 'react-hook-form';
import { haptics } from '../services/haptics';
import { showFailure } from '../services/toasts';
import { useOneAtATime } from './useOneAtATime';

/** Reading `formState.isDirty` instead would redraw the whole form at the first keystroke. */
function useHasChanges({ subscribe }) {
  const isDirty = useRef(false);
  useEffect(() => {
    const callback = (state) => void (isDirty.current = state.isDirty);
    return subscribe({ formState: { isDirty: true }, callback });
  }, [subscribe]);
  return () => isDirty.current;
}

/**
 * A react-hook-form form, which takes `useForm`'s options. Give every field a default. With no
 * `resolver` only the server checks it: most forms want `useSchemaForm`.
 *
 * `form.submit(action)` makes a press handler that runs `action` with the clean values, once at a
 * time. When `action` rejects (use `.unwrap()`), the server's field errors appear beside their
 * fields and any other failure as a toast. What was typed always stays.
 *
 * `form.hasChanges()` says whether any field differs from its default.
 */
export function useSubmittedForm(options) {
  const form = useForm(options);
  const hasChanges = useHasChanges(form);
  const oneAtATime = useOneAtATime();

  function report(failure) {
    const problems = Object.entries(failure.fields ?? {}).filter(
      ([name]) => get(form.getValues(), name) !== undefined,
    );
    if (problems.length === 0) return showFailure(failure);
    haptics.failure();
    for (const [name, message] of problems.reverse())
      form.setError(name, { message }, { shouldFocus: true });
  }

  const submit = (action) => () =>
    oneAtATime(form.handleSubmit((values) => action(values), haptics.failure)).catch(report);

  return { ...form, submit, hasChanges, isSubmitting: form.formState.isSubmitting };
}
