import { appendFileSync, closeSync, fstatSync, mkdirSync, openSync, readSync } from 'node:fs';
import path from 'node:path';

/**
 * A file of JSON lines that several processes add to and follow. An entry is one appending write,
 * so entries never interleave, and one that was added outlives a kill.
 * @param {(entry: object) => void} onEntry Meets every entry once, in order, during `catchUp`.
 */
export function openJournal(file, onEntry) {
  mkdirSync(path.dirname(file), { recursive: true });
  let position = 0;

  function unreadBytes() {
    const descriptor = openSync(file, 'a+');
    const bytes = Buffer.alloc(Math.max(0, fstatSync(descriptor).size - position));
    readSync(descriptor, bytes, { position });
    closeSync(descriptor);
    return bytes;
  }

  return {
    add: (entry) => appendFileSync(file, `${JSON.stringify(entry)}\n`),
    catchUp() {
      // What follows the last line break is an entry that is still being written.
      for (const line of unreadBytes().toString().split('\n').slice(0, -1)) {
        position += Buffer.byteLength(line) + 1;
        onEntry(JSON.parse(line));
      }
    },
  };
}
