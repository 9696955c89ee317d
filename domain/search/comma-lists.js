import * as z from 'zod';
import { optional } from '../input/fields.js';

export const choicesIn = (list) => list?.split(',') ?? [];

/** The values of a parameter that may be left out, or given once or several times. */
export const valuesOf = (given) => [given ?? []].flat().filter((value) => value !== '');

/**
 * A parameter that is given once for each value, because a value may hold commas. Giving none
 * gives null, and any problem is the whole parameter's.
 * @param {z.ZodType} item
 * @param {{ most: number, missing: string, tooMany: string }} rule
 */
export function repeated(item, { most, missing, tooMany }) {
  const itemOrBlank = optional(item);
  return z.union([z.string(), z.array(z.string())], missing).transform((given, context) => {
    const refuse = (message) => context.addIssue(message) ?? z.NEVER;
    const results = valuesOf(given).map((text) => itemOrBlank.safeParse(text));
    const failed = results.find(({ error }) => error);
    if (failed) return refuse(failed.error.issues[0].message);
    const values = results.flatMap(({ data }) => data ?? []);
    if (values.length > most) return refuse(tooMany);
    return values.length > 0 ? values : null;
  });
}

const listItem = z.union([z.string(), z.number()]);

/** A parameter that is one comma list, or is given several times. In JSON it may hold numbers. */
export const commaList = (problem) =>
  z.union([listItem, z.array(listItem)], problem).transform((list) =>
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
