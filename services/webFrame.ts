import type { ComponentType, Ref } from 'react';

export interface WebFrameHandle {
  sendMessage: (message: object) => void;
}

export interface WebFrameProps {
  ref: Ref<WebFrameHandle>;
  /** A page of `serveContent`. */
  url: string;
  /** What a screen reader calls the page. */
  title: string;
  /** Receives the page's text as sent; the receiver validates it. */
  onMessage: (data: string) => void;
  /** The page failed to load, or its process ended. Remount the frame to retry. */
  onError: () => void;
}

/** Shows one first-party page with a transparent background, filling its parent. */
export type WebFrame = ComponentType<WebFrameProps>;
