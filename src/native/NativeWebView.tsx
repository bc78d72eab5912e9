import {useEffect, useState} from 'react';
import {WebView} from 'react-native-webview';

import type {WebViewProps} from '@services';

/** The page gets no message bridge (there is no `onMessage`), no files and no location. */
export function NativeWebView({url, isUrlAllowed, onUrlChange, onProgress, onError}: WebViewProps) {
  const [popup, setPopup] = useState<{openerUrl: string; url: string} | null>(null);
  const sourceUrl = popup?.openerUrl === url ? popup.url : url;
  // Android does not call `onShouldStartLoadWithRequest` for `source`.
  const isSourceAllowed = isUrlAllowed(sourceUrl);

  useEffect(() => {
    if (!isSourceAllowed) {
      onError();
    }
  }, [isSourceAllowed, onError]);

  if (!isSourceAllowed) {
    return null;
  }
  return (
    <WebView
      source={{uri: sourceUrl}}
      // The library opens any URL outside this list in another app, without asking `isUrlAllowed`.
      originWhitelist={['*']}
      // iOS also reports the empty frames that payment forms are drawn in.
      onShouldStartLoadWithRequest={request =>
        request.url.startsWith('about:') || isUrlAllowed(request.url)
      }
      onOpenWindow={({nativeEvent: {targetUrl}}) => {
        if (isUrlAllowed(targetUrl)) {
          setPopup({openerUrl: url, url: targetUrl});
        }
      }}
      allowFileAccess={false}
      geolocationEnabled={false}
      mediaCapturePermissionGrantType="deny"
      allowsBackForwardNavigationGestures
      onNavigationStateChange={navigation => onUrlChange(navigation.url)}
      onLoadProgress={event => onProgress(event.nativeEvent.progress)}
      onError={() => onError()}
      onHttpError={() => onError()}
      onRenderProcessGone={() => onError()}
      onContentProcessDidTerminate={() => onError()}
    />
  );
}
