/** What Indian carriers accept of a registered (DLT) template. docs/sms.md gives the sources. */
export const SMS_LIMITS = {
  /** Two segments in the GSM alphabet. */
  length: 306,
  /** Of each variable but the link. */
  valueLength: 30,
  /** A template with more is approved only with a reason. */
  usualVariables: 3,
  variables: 4,
  /** The least part of a text that is the template's own words. */
  fixedShare: 0.3,
};

/** How carriers write a variable. */
export const VARIABLE = '{#var#}';

/**
 * Whether each character takes one place in the GSM alphabet, and every provider passes it on.
 * One character from outside that alphabet cuts a segment from 160 places to 70.
 */
export const isPlain = (text) => /^[A-Za-z0-9 !"#%&'()*+,./:;=?@_-]*$/.test(text);
