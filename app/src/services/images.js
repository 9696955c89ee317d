import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

async function render(context) {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Decodes a picture, upright. Its pixels stay in memory until `close()`. */
export async function openImage(uri) {
  const image = await render(ImageManipulator.manipulate(uri));
  return {
    width: image.width,
    height: image.height,
    close: () => image.release(),
    async saveJpeg(size, quality) {
      const resized = await render(ImageManipulator.manipulate(image).resize(size));
      try {
        const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
        return { uri: saved.uri, bytes: new File(saved.uri).size };
      } finally {
        resized.release();
      }
    },
  };
}
