declare global {
  interface Window {
    ReactNativeWebView: { postMessage: (data: string) => void };
  }
}

export function sendToApp<Message>(message: Message): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

/** The app is the page's only sender and validates what it sends, so pages bundle no schemas. */
export function subscribeToApp<Message>(onMessage: (message: Message) => void): void {
  // Android dispatches the event on `document` without bubbling; capturing on `window` receives both platforms'.
  window.addEventListener('message', (event: MessageEvent<string>) => onMessage(JSON.parse(event.data)), {
    capture: true,
  });
}
