import * as ImagePicker from 'expo-image-picker';

/** @typedef {{ uri: string, name?: string | null }} PickedPhoto */

const photosIn = (result) =>
  result?.assets?.map(({ uri, fileName }) => ({ uri, name: fileName })) ?? [];

/** @returns {Promise<PickedPhoto[] | null>} Null when access to photos is refused. */
export async function pickPhotos(limit) {
  const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
  if (!granted) return null;
  return photosIn(
    await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: limit,
    }),
  );
}

/** What was picked while Android had killed the app behind the picker. It is given once. */
export const recoverPickedPhotos = async () => photosIn(await ImagePicker.getPendingResultAsync());
