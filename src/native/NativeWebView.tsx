import {useEffect, useRef, useState} from 'react';
import {BackHandler} from 'react-native';
import {WebView} from 'react-native-webview';

import type {WebViewProps} from '@services';

/** Any other 4xx response is a page to act on, such as a form with an error. */
function isFatalStatus(statusCode: number): boolean {
  return statusCode === 404 || statusCode >= 500;
}

/** The page gets no message bridge (there is no `onMessage`) and no file but those the user picks. */
export function NativeWebView({url, isUrlAllowed, onUrlChange, onProgress, onError}: WebViewProps) {
  const webViewRef = useRef<WebView>(null);
  const [canGoBack, setCanGoBack] = useState(false);
  const [popup, setPopup] = useState<{openerUrl: string; url: string} | null>(null);
  const sourceUrl = popup?.openerUrl === url ? popup.url : url;
  // Android does not call `onShouldStartLoadWithRequest` for `source`.
  const isSourceAllowed = isUrlAllowed(sourceUrl);

  useEffect(() => {
    if (!isSourceAllowed) {
      onError();
    }
  }, [isSourceAllowed, onError]);

  useEffect(() => {
    if (!canGoBack) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      webViewRef.current?.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [canGoBack]);

  if (!isSourceAllowed) {
    return null;
  }
  return (
    <WebView
      ref={webViewRef}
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
      onNavigationStateChange={navigation => {
        setCanGoBack(navigation.canGoBack);
        onUrlChange(navigation.url);
      }}
      onLoadProgress={event => onProgress(event.nativeEvent.progress)}
      onError={() => onError()}
      onHttpError={event => isFatalStatus(event.nativeEvent.statusCode) && onError()}
      onRenderProcessGone={() => onError()}
      onContentProcessDidTerminate={() => onError()}
    />
  );
}
