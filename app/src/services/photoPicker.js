import * as ImagePicker from 'expo-image-picker';

/** @typedef {{ uri: string, name?: string | null }} PickedPhoto */

const photosIn = (result) =>
  result?.assets?.map(({ uri, fileName }) => ({ uri, name: fileName })) ?? [];

/**
 * The system's picker hands over only what is picked, so it needs no permission first.
 * @returns {Promise<PickedPhoto[] | null>} Null when it fails on a phone that refuses us its photos.
 */
export async function pickPhotos(limit) {
  try {
    return photosIn(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: limit,
      }),
    );
  } catch (error) {
    const { status } = await ImagePicker.getMediaLibraryPermissionsAsync();
    if (status === 'denied') return null;
    throw error;
  }
}

/** What was picked while Android had killed the app behind the picker. It is given once. */
export const recoverPickedPhotos = async () => photosIn(await ImagePicker.getPendingResultAsync());
