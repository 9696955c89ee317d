import { useEffect } from 'react';
import { areaOfSides } from '#domain/listings/form.js';

/** A plot's area follows its length and width, unless the owner has given another. */
export function useAreaFromSides(form) {
  useEffect(() => {
    let suggested = areaOfSides(form.getValues());
    function callback({ values }) {
      const before = suggested;
      suggested = areaOfSides(values);
      const isFollowing = ['', before].includes(values.areaSqft);
      if (suggested !== before && isFollowing) form.setValue('areaSqft', suggested);
    }
    return form.subscribe({ name: ['lengthFt', 'widthFt'], formState: { values: true }, callback });
  }, [form]);
}
