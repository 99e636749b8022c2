import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import type { WebFrameProps } from '@/services/webFrame';

/** Fetches the page, and adds its base URL and the bridge that a WebView would inject. */
async function fetchPageHtml(url: string): Promise<string> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`${url} answered with status ${response.status}.`);
  const bridge =
    '<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, "*") }</script>';
  return (await response.text()).replace('<head>', `<head><base href="${url}">${bridge}`);
}

export function PreviewWebFrame({ ref, url, title, onMessage, onError }: WebFrameProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [html, setHtml] = useState<string>();
  useImperativeHandle(ref, () => ({
    sendMessage: (message) => frameRef.current?.contentWindow?.postMessage(JSON.stringify(message), '*'),
  }));

  const reportError = useEffectEvent(onError);
  const receiveMessage = useEffectEvent(({ source, data }: MessageEvent<string>) => {
    if (source === frameRef.current?.contentWindow) onMessage(data);
  });
  useEffect(() => {
    const listener = (event: MessageEvent<string>): void => receiveMessage(event);
    window.addEventListener('message', listener);
    fetchPageHtml(url).then(setHtml, () => reportError());
    return () => window.removeEventListener('message', listener);
  }, [url]);

  return (
    html && (
      <iframe
        ref={frameRef}
        title={title}
        sandbox="allow-scripts"
        srcDoc={html}
        style={{ flex: 1, border: 0 }}
      />
    )
  );
}
