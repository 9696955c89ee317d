/** Rules most names out before the full table, which is slow on a phone's interpreter. */
function hasTooManyStrayLetters(typed, name, most) {
  let strays = 0;
  for (let i = 0; i < typed.length && strays <= most; i++) {
    const position = name.indexOf(typed[i], i - most);
    if (position === -1 || position > i + most) strays++;
  }
  return strays > most;
}

/**
 * The fewest typing slips (a letter added, dropped, changed or swapped with the next) between
 * `typed` and any beginning of `name`, or Infinity when that is more than `most`.
 * @param {string} typed
 * @param {string} name
 * @param {number} most
 */
export function slipsFromPrefix(typed, name, most) {
  const width = Math.min(name.length, typed.length + most);
  if (width < typed.length - most || hasTooManyStrayLetters(typed, name, most)) return Infinity;

  let twoBack = [];
  let previous = [];
  for (let j = 0; j <= width; j++) previous.push(j);
  for (let i = 1; i <= typed.length; i++) {
    const row = [i];
    for (let j = 1; j <= width; j++) {
      const change = typed[i - 1] === name[j - 1] ? 0 : 1;
      row[j] = Math.min(previous[j] + 1, row[j - 1] + 1, previous[j - 1] + change);
      if (i > 1 && j > 1 && typed[i - 1] === name[j - 2] && typed[i - 2] === name[j - 1]) {
        row[j] = Math.min(row[j], twoBack[j - 2] + 1);
      }
    }
    if (Math.min(...row) > most) return Infinity;
    twoBack = previous;
    previous = row;
  }
  return Math.min(...previous);
}
