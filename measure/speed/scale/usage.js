// What a process and its children use, as Linux reports it.
import { readFileSync, readdirSync } from 'node:fs';

const MS_PER_TICK = 10;

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

function read(pid, file) {
  try {
    return readFileSync(`/proc/${pid}/${file}`, 'utf8');
  } catch (error) {
    // It has just ended.
    if (['ENOENT', 'ESRCH'].includes(error.code)) return '';
    throw error;
  }
}

/** PostgreSQL has a child for each connection. Those that have ended count in its own ticks. */
const familyOf = (head) =>
  readdirSync('/proc')
    .filter(Number)
    .map((pid) => {
      const fields = read(pid, 'stat').split(') ').at(-1).split(' ').map(Number);
      return { pid: Number(pid), parent: fields[1], ticks: sum(fields.slice(11, 15)) };
    })
    .filter(({ pid, parent }) => pid === head || parent === head);

export const cpuMsOf = (head) => sum(familyOf(head).map(({ ticks }) => ticks)) * MS_PER_TICK;

/** Resident megabytes. Among several processes, a page that they share counts once. */
export function megabytesOf(head) {
  const family = familyOf(head);
  const line = family.length > 1 ? /^Pss: +(\d+)/m : /^Rss: +(\d+)/m;
  return (
    sum(family.map(({ pid }) => Number(line.exec(read(pid, 'smaps_rollup'))?.[1] ?? 0))) / 1024
  );
}
