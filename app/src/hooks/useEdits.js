import { useEffect, useEffectEvent, useRef } from 'react';

const ALSO_CHANGED = {
  message: 'This has just been changed elsewhere. Saving replaces that change.',
};

const differingIn = (one, other) =>
  Object.keys(one).filter((name) => JSON.stringify(one[name]) !== JSON.stringify(other[name]));

/**
 * Keeps up a form that edits something which another device or person can change too. Fields
 * that are not edited here follow `stored`, and an edited one says when it has changed there too.
 *
 * @param {object} stored The latest that the server is known to hold, as the form's values.
 * @param {string[]} [linkedFields] Fields that count as edited as soon as one of them is.
 * @returns {(values: object) => object} Picks the edited ones from the form's clean values.
 */
export function useEdits(form, stored, linkedFields = []) {
  const followed = useRef(stored);

  function editedSince(earlier) {
    const edited = differingIn(earlier, form.getValues());
    return linkedFields.some((name) => edited.includes(name))
      ? [...edited, ...linkedFields]
      : edited;
  }

  const follow = useEffectEvent(() => {
    const edited = editedSince(followed.current);
    const unlike = differingIn(stored, form.getValues());
    const { isSubmitting, isSubmitted, isSubmitSuccessful } = form.formState;
    // The form's own save comes back this way too, in the server's spelling.
    const mayBeOwn = isSubmitting || isSubmitSuccessful;
    for (const name of differingIn(stored, followed.current)) {
      if (!edited.includes(name)) form.resetField(name, { defaultValue: stored[name] });
      else if (unlike.includes(name) && !mayBeOwn)
        form.setError(name, ALSO_CHANGED, { shouldFocus: isSubmitted });
    }
    followed.current = stored;
  });
  const content = JSON.stringify(stored);
  useEffect(() => follow(), [content]);

  return (values) =>
    Object.fromEntries(editedSince(followed.current).map((name) => [name, values[name]]));
}
