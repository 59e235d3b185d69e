import { useMemo } from 'react';
import { WebView } from 'react-native-webview';

// The page needs an origin to start its worker. No name under .invalid ever resolves.
const PAGE_ADDRESS = 'https://viewer.invalid/';

/** Shows `html` and nothing else. Text goes in by `ref.postMessage` and out by `onMessage`. */
export function WebFrame({ ref, html, label, background, onMessage, onCrash }) {
  const source = useMemo(() => ({ html, baseUrl: PAGE_ADDRESS }), [html]);
  return (
    <WebView
      ref={ref}
      source={source}
      accessibilityLabel={label}
      style={{ backgroundColor: background }}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      // The library opens whatever is not on this list in the browser, so the next line refuses.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_ADDRESS}
      onRenderProcessGone={onCrash}
      onContentProcessDidTerminate={onCrash}
      incognito
      cacheEnabled={false}
      allowsLinkPreview={false}
      setBuiltInZoomControls={false}
      bounces={false}
      textZoom={100}
    />
  );
}
