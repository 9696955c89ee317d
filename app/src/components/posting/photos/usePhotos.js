import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { countOf } from '#domain/basics/words.js';
import { PHOTO_COUNT } from '#domain/listings/input.js';
import {
  isWaiting,
  photoChanged,
  photoPlaced,
  photosPicked,
  savedPhotosOf,
  selectWork,
  workChanged,
} from '../../../redux/slices/postingSlice';
import { pickPhotos, recoverPickedPhotos } from '../../../services/photoPicker';
import { showFailure, showNews, showUndo } from '../../../services/toasts';
import { usePhotoUploads } from './usePhotoUploads';

function holdUpIn(items) {
  if (items.some(({ problem }) => problem)) return 'Retry or remove the photos that did not upload';
  return items.some(isWaiting) ? 'Wait for your photos to finish uploading' : undefined;
}

/** A listing form's photos, and what can be done to them. `holdUp` is why they are not ready. */
export function usePhotos(id, listing) {
  const dispatch = useDispatch();
  const saved = savedPhotosOf(listing);
  const items = useSelector((state) => selectWork(state, id).photos) ?? saved;
  const unreadable = useSelector((state) => selectWork(state, id).unreadable);
  const inHand = usePhotoUploads(id, items);
  const [isRefused, setIsRefused] = useState(false);
  const room = PHOTO_COUNT.max - items.length;

  function take(files) {
    setIsRefused(files === null);
    if (!files?.length) return;
    const picked = files.slice(0, room).map(({ uri, name }, index) => ({
      key: nanoid(),
      uri,
      name: name || `Photo ${items.length + index + 1}`,
    }));
    dispatch(photosPicked({ id, saved, picked }));
    if (files.length > room) {
      showNews(
        `A listing takes ${PHOTO_COUNT.max} photos, so we left out ${countOf(files.length - room, 'photo')}`,
      );
    }
  }

  const takeRecovered = useEffectEvent(take);
  useEffect(() => {
    recoverPickedPhotos().then((files) => takeRecovered(files), showFailure);
  }, []);

  const moveTo = (photo, index) => dispatch(photoPlaced({ id, saved, photo, index }));

  function remove(photo) {
    dispatch(photoPlaced({ id, saved, photo }));
    showUndo('Photo removed', () => moveTo(photo, items.indexOf(photo)));
  }

  /** The server sweeps uploads that no listing uses, which work resumed days later may hold. */
  function uploadAgain() {
    const photos = items.map(({ key, name, uri, url }) =>
      uri ? { key, name, uri } : { key, url },
    );
    dispatch(workChanged({ id, photos }));
  }

  return {
    ...{ items, unreadable, inHand, isRefused, moveTo, remove, uploadAgain },
    urls: items.flatMap(({ url }) => url ?? []),
    holdUp: holdUpIn(items),
    add: () => pickPhotos(room).then(take, showFailure),
    retry: ({ key }) => dispatch(photoChanged({ id, key, problem: undefined })),
  };
}
