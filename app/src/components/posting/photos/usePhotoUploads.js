import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useUploadPhotoMutation } from '../../../redux/api/uploadsApi';
import { isWaiting, photoChanged, photoWasUnreadable } from '../../../redux/slices/postingSlice';
import { shrinkPhoto } from '../../../services/shrinkPhoto';

// One line for the whole app: two decoded camera photos can exhaust a cheap phone's memory.
let line = Promise.resolve();

/**
 * Shrinks and uploads waiting photos one at a time, pausing while offline.
 * @returns {{ key: string, progress: number } | null} The one in hand, and the share of it sent.
 */
export function usePhotoUploads(id, photos) {
  const dispatch = useDispatch();
  const [upload] = useUploadPhotoMutation();
  const [sent, setSent] = useState(null);
  const next = useIsOnline() ? photos.find(isWaiting) : undefined;
  const nextKey = next?.key;

  async function send({ key, name, uri: picked, isShrunk }, signal) {
    if (signal.aborted) return;
    const uri = isShrunk ? picked : await shrinkPhoto(picked).catch(() => null);
    dispatch(
      uri ? photoChanged({ id, key, uri, isShrunk: true }) : photoWasUnreadable({ id, key, name }),
    );
    if (!uri || signal.aborted) return;
    const { data, error } = await upload({
      uri,
      onProgress: (progress) => setSent({ key, progress }),
    });
    setSent(null);
    if (error?.code === 'offline') return;
    dispatch(photoChanged({ id, key, url: data?.url, problem: error?.message }));
  }

  const joinLine = useEffectEvent((signal) => {
    line = line.then(() => send(next, signal));
  });
  useEffect(() => {
    if (!nextKey) return undefined;
    const turn = new AbortController();
    joinLine(turn.signal);
    return () => turn.abort();
  }, [id, nextKey]);

  if (!next) return null;
  return sent?.key === nextKey ? sent : { key: nextKey, progress: 0 };
}
