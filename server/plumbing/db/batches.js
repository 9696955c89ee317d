/** Splits rows so that one insert stays within the number of parameters a statement can take. */
export function* inBatches(rows, size = 500) {
  for (let start = 0; start < rows.length; start += size) yield rows.slice(start, start + size);
}
