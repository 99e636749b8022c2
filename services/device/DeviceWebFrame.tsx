import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { WebFrameProps } from '../webFrame';

export function DeviceWebFrame({ ref, url, title, onMessage, onError }: WebFrameProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    sendMessage: (message) => webViewRef.current?.postMessage(JSON.stringify(message)),
  }));

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      accessibilityLabel={title}
      // A URL outside `originWhitelist` would open in the browser, so every URL comes to the handler.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => request.url === url}
      setSupportMultipleWindows={false}
      // iOS only. On Android the pages' Permissions-Policy header denies the camera.
      mediaCapturePermissionGrantType="deny"
      // On iOS a long press, or a run of digits, would offer a lookup or a call outside the app.
      allowsLinkPreview={false}
      textInteractionEnabled={false}
      dataDetectorTypes={['none']}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      textZoom={100}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
