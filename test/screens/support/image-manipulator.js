// A picked uri such as `picked://4000x3000` stands for a photo of that size. Any other is damaged.
import path from 'node:path';

const SAVED_FILE = path.join(__dirname, '../../../app/assets/favicon.png');

/** What was asked of the library, and the most originals that were in memory at once. */
export const record = { saves: [], open: 0, mostOpen: 0 };

function imageOf({ width, height }, release) {
  return {
    width,
    height,
    release,
    async saveAsync({ compress, format }) {
      record.saves.push({ width, height, format, bytes: width * height * compress * 0.4 });
      return { uri: `file://${SAVED_FILE}`, width, height };
    },
  };
}

function decode(uri) {
  const [, width, height] = /(\d+)x(\d+)/.exec(uri)?.map(Number) ?? [];
  if (!width) throw new Error('Could not load the image');
  record.open += 1;
  record.mostOpen = Math.max(record.mostOpen, record.open);
  return imageOf({ width, height }, () => (record.open -= 1));
}

const contextOf = (render) => ({
  resize: (size) => contextOf(() => imageOf(size, () => {})),
  renderAsync: async () => render(),
  release() {},
});

export const ImageManipulator = { manipulate: (source) => contextOf(() => decode(source)) };

export const SaveFormat = { JPEG: 'jpeg' };

/** expo-file-system's File, for the copy that was saved last. */
export class File {
  size = record.saves.at(-1).bytes;
}
