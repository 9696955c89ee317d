import { oddBytes, oddText } from './values.js';

const BOUNDARY = 'boundary';
const END = `--${BOUNDARY}--\r\n`;
const OVERSIZED = 26 * 1024 * 1024;

export const MULTIPART_TYPE = `multipart/form-data; boundary=${BOUNDARY}`;

const joined = (...pieces) => Buffer.concat(pieces.map((piece) => Buffer.from(piece)));

const part = (bytes, naming = 'name="file"; filename="file"') =>
  joined(`--${BOUNDARY}\r\nContent-Disposition: form-data; ${naming}\r\n\r\n`, bytes, '\r\n');

export const formOf = (file) => joined(part(file), END);

const cutShort = (random, bytes) => bytes.subarray(0, random.int(0, bytes.length - 1));

function damage(random, bytes) {
  const damaged = Buffer.from(bytes);
  oddBytes(random, 24).copy(damaged, random.int(0, Math.min(300, bytes.length - 1)));
  return damaged;
}

const BROKEN_FORMS = [
  () => joined(END),
  () => formOf(''),
  () => formOf(Buffer.alloc(OVERSIZED)),
  (random) => formOf(oddBytes(random, 2000)),
  (random, file) => formOf(cutShort(random, file)),
  (random, file) => formOf(damage(random, file)),
  (random, file) => cutShort(random, formOf(file)),
  (random, file) => damage(random, formOf(file)),
  (random, file) => part(file),
  (random, file) => joined(part(file), part(file), END),
  (random, file) => joined(part(file), cutShort(random, part(file))),
  (random, file) => joined(part(file, `name="${oddText(random)}"`), END),
  (random, file) => joined(part(file, `name="file"; filename="${oddText(random)}"`), END),
  (random, file) => joined(part(oddText(random), `name="${oddText(random)}"`), formOf(file)),
  (random, file) => joined(...Array(50).fill(part('1', 'name="note"')), formOf(file)),
];

/** A multipart body in which the file, or the form around it, is wrong. */
export const brokenForm = (random, file) => random.pick(BROKEN_FORMS)(random, file);
