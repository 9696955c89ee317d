// On the web, expo-image-manipulator resamples in JavaScript, freezing the page for each photo.
import { colors } from '../constants/theme';

export async function openImage(uri) {
  const image = await createImageBitmap(await (await fetch(uri)).blob());
  return {
    width: image.width,
    height: image.height,
    close: () => image.close(),
    async saveJpeg({ width, height }, quality) {
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d');
      // A JPEG would show transparent parts as black.
      context.fillStyle = colors.white;
      context.fillRect(0, 0, width, height);
      context.imageSmoothingQuality = 'high';
      context.drawImage(image, 0, 0, width, height);
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      return { uri: URL.createObjectURL(jpeg), bytes: jpeg.size };
    },
  };
}
