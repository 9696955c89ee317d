import { useAssets } from 'expo-asset';
import { useEffect } from 'react';
import { WebView } from 'react-native-webview';
import viewerPage from '../../../../generated/pdf-viewer.html';

/** Shows the viewer's page. `ref.postMessage(text)` speaks to it, and `onNews(text)` hears it. */
export function ViewerFrame({ ref, title, onNews }) {
  const [assets, error] = useAssets(viewerPage);
  const fail = () => onNews('failed');

  useEffect(() => {
    if (error) onNews('failed');
  }, [error, onNews]);

  if (!assets) return null;
  return (
    <WebView
      ref={ref}
      accessibilityLabel={title}
      source={{ uri: assets[0].localUri }}
      originWhitelist={['file://*']}
      allowFileAccess
      onMessage={({ nativeEvent }) => onNews(nativeEvent.data)}
      onError={fail}
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
    />
  );
}
