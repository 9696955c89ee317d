const MOST_KEPT = 5000;

/** Keeps the latest answers of a slow, pure function of a few strings. */
export function remembering(workOut) {
  const answers = new Map();
  return (...texts) => {
    const key = texts.join('\0');
    if (answers.size > MOST_KEPT) answers.clear();
    if (!answers.has(key)) answers.set(key, workOut(...texts));
    return answers.get(key);
  };
}
