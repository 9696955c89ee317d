import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { fetchFile } from '../../../redux/api/fetchFile';
import { Failure } from '../../kit';
import { PageSkeleton } from './PdfPages';

/** Fetches one of the user's files into memory, for `Pages` to draw. Give it a new `key` to show another. */
export function FileViewer({ url, Pages, ...pagesProps }) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const [{ bytes, error }, setFile] = useState({});
  const isWanted = !bytes && (!error || (error.code === 'offline' && isOnline));
  const retry = () => setFile({});

  useEffect(() => {
    if (!isWanted) return undefined;
    const leaving = new AbortController();
    dispatch(fetchFile(url, leaving.signal)).then(
      (file) => leaving.signal.aborted || setFile(file),
    );
    return () => leaving.abort();
  }, [dispatch, url, isWanted]);

  return (
    <View className="flex-1 overflow-hidden">
      {isWanted ? <PageSkeleton /> : error && <Failure error={error} onRetry={retry} />}
      {bytes && <Pages bytes={bytes} onRetry={retry} {...pagesProps} />}
    </View>
  );
}
