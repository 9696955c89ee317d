import * as z from 'zod';

export const choicesIn = (list) => list?.split(',') ?? [];

/** A parameter that is one comma list, or is given several times. */
export const commaList = (problem) =>
  z.union([z.string(), z.array(z.string())], problem).transform((list) =>
    choicesIn(String(list))
      .map((item) => item.trim())
      .filter(Boolean),
  );

/** Some of these keys, in their own order. Choosing none gives null. */
export function someOf(keys) {
  const problem = `Choose from ${keys.join(', ')}`;
  return commaList(problem)
    .refine((chosen) => chosen.every((key) => keys.includes(key)), problem)
    .transform((chosen) => (chosen.length ? keys.filter((key) => chosen.includes(key)) : null));
}
