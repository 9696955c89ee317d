const finding = (verdict) => (sentence) => ({ verdict, sentence });

export const fine = finding('ok');

/** Worth knowing, but possibly meant. */
export const note = finding('note');

/** Its sentence says what to do. */
export const fault = finding('FIX');
