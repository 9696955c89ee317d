import { Asset } from 'expo-asset';
import { useEffect, useImperativeHandle, useRef } from 'react';
import viewerPage from '../../../../generated/pdf-viewer.html';

export function ViewerFrame({ ref, title, onNews }) {
  const frame = useRef(null);

  useImperativeHandle(ref, () => ({
    // A sandboxed page has no origin that could be named.
    postMessage: (text) => frame.current.contentWindow.postMessage(text, '*'),
  }));

  useEffect(() => {
    const hear = ({ source, data }) => source === frame.current?.contentWindow && onNews(data);
    window.addEventListener('message', hear);
    return () => window.removeEventListener('message', hear);
  }, [onNews]);

  return (
    <iframe
      ref={frame}
      title={title}
      src={Asset.fromModule(viewerPage).uri}
      sandbox="allow-scripts"
      style={{ flex: 1, border: 0 }}
    />
  );
}
