import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { countOf } from '#domain/basics/words.js';
import { PHOTO_COUNT } from '#domain/listings/input.js';
import {
  isWaiting,
  photoChanged,
  photosPicked,
  selectWork,
  workChanged,
} from '../../../redux/slices/postingSlice';
import { pickPhotos, recoverPickedPhotos } from '../../../services/photoPicker';
import { showFailure, showNews } from '../../../services/toasts';
import { usePhotoUploads } from './usePhotoUploads';

function holdUpIn(items) {
  if (items.some(({ problem }) => problem)) return 'Retry or remove the photos that did not upload';
  return items.some(isWaiting) ? 'Wait for your photos to finish uploading' : undefined;
}

/** A listing form's photos, and what can be done to them. `holdUp` is why they are not ready. */
export function usePhotos(id, savedUrls = []) {
  const dispatch = useDispatch();
  const saved = savedUrls.map((url) => ({ key: url, url }));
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

  const arrange = (photos) => dispatch(workChanged({ id, photos }));
  const without = ({ key }) => items.filter((other) => other.key !== key);

  return {
    ...{ items, unreadable, inHand, isRefused },
    urls: items.flatMap(({ url }) => url ?? []),
    holdUp: holdUpIn(items),
    add: () => pickPhotos(room).then(take, showFailure),
    remove: (photo) => arrange(without(photo)),
    moveTo(photo, index) {
      const others = without(photo);
      arrange([...others.slice(0, index), photo, ...others.slice(index)]);
    },
    retry: ({ key }) => dispatch(photoChanged({ id, key, problem: undefined })),
    /** The server sweeps uploads that no listing uses, which work resumed days later may hold. */
    uploadAgain: () =>
      arrange(items.map(({ key, name, uri, url }) => (uri ? { key, name, uri } : { key, url }))),
  };
}
