// On the web, expo-image-picker drops the whole selection if one file in it has no image type.
import { getDocumentAsync } from 'expo-document-picker';

export async function pickPhotos() {
  const { assets } = await getDocumentAsync({ type: 'image/*', multiple: true, base64: false });
  return assets?.map(({ uri, name }) => ({ uri, name })) ?? [];
}

export const recoverPickedPhotos = async () => [];
