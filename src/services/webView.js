import { WebView } from 'react-native-webview';

// Left to its own list, the library would open other schemes itself, without asking `mayLoad`.
const EVERY_ORIGIN = ['*'];

/** Our own HTML, with scripts off. */
const Document = ({ html, mayLoad, style }) => (
  <WebView
    source={{ html }}
    originWhitelist={EVERY_ORIGIN}
    javaScriptEnabled={false}
    allowsLinkPreview={false}
    onShouldStartLoadWithRequest={({ url }) => mayLoad(url)}
    containerStyle={style}
  />
);

/** A site. Its `ref` has `goBack()` and `reload()`. Nothing of it is kept for the tablet's next user. */
const Site = ({ ref, url, mayLoad, onChange, onError, style }) => (
  <WebView
    ref={ref}
    source={{ uri: url }}
    originWhitelist={EVERY_ORIGIN}
    incognito
    // Android's incognito clears cookies and the cache, but would leave a site's local storage.
    domStorageEnabled={false}
    // So that a link to a new window comes through `mayLoad` too.
    setSupportMultipleWindows={false}
    onShouldStartLoadWithRequest={request =>
      request.isTopFrame === false || mayLoad(request.url)
    }
    onNavigationStateChange={({ canGoBack }) => onChange({ canGoBack })}
    onLoadProgress={({ nativeEvent }) =>
      onChange({ isLoading: nativeEvent.progress < 1 })
    }
    onError={onError}
    onRenderProcessGone={onError}
    onContentProcessDidTerminate={onError}
    containerStyle={style}
  />
);

export const webView = { Document, Site };
