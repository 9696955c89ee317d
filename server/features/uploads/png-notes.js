// A PNG may carry compressed text and a colour profile, which the decoder unpacks merely to read the
// header. A megabyte of them can take gigabytes, and sharp has no setting that limits their total.
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';

const SIGNATURE_BYTES = 8;
const DEFLATE_BEST_RATIO = 1032;
// So that thousands of empty notes are too many as well.
const LEAST_NOTE_BYTES = 4096;

const pastText = (data, start) => data.indexOf(0, start) + 1;
const afterKeyword = (data) => data.subarray(pastText(data, 0) + 1);

const PACKED_PART = {
  zTXt: afterKeyword,
  iCCP: afterKeyword,
  iTXt(data) {
    const flag = pastText(data, 0);
    return data[flag] && data.subarray(pastText(data, pastText(data, flag + 2)));
  },
};

/** Those that come before the pixels. The decoder reads no others. */
function* packedNotes(png) {
  for (let start = SIGNATURE_BYTES; start + 8 <= png.length;) {
    const type = png.toString('latin1', start + 4, start + 8);
    if (type === 'IDAT') return;
    const end = start + 8 + png.readUInt32BE(start);
    const packed = PACKED_PART[type]?.(png.subarray(start + 8, end));
    if (packed) yield packed;
    start = end + 4;
  }
}

/** Whether a file is a PNG whose notes unpack to `maxBytes` or more. A damaged one counts for its most. */
export async function hasVastPngNotes(file, maxBytes) {
  if (file.toString('latin1', 1, 4) !== 'PNG') return false;
  let room = maxBytes;
  for (const packed of packedNotes(file)) {
    const bytes = await promisify(inflate)(packed, { maxOutputLength: room }).then(
      ({ length }) => length,
      () => packed.length * DEFLATE_BEST_RATIO,
    );
    room -= Math.max(bytes, LEAST_NOTE_BYTES);
    if (room <= 0) return true;
  }
  return false;
}
