import { type RefObject, useEffect, useRef, useState } from 'react';

import { SELFIE_FILTERS, type SelfieFilterId } from '@/domain/selfie/filters';
import {
  type SelfieAppMessage,
  type SelfiePageMessage,
  selfiePageMessageSchema,
} from '@/domain/selfie/messages';
import { parseJson } from '@/services/deviceStorage';
import type { WebFrameHandle } from '@/services/webFrame';

/** Covers downloading the 5.5 MB page on a slow connection, and detection on a slow phone. */
const ANALYSIS_TIMEOUT_MS = 60_000;

export type Analysis = Extract<SelfiePageMessage, { type: 'analyzed' }>;
export type ExportedSelfie = Extract<SelfiePageMessage, { type: 'exported' }>;
export type PageFailure = 'unreachable' | 'photoInvalid' | 'serverFailed';

interface FilterPageOptions {
  photoUri: string;
  onExported: (selfie: ExportedSelfie) => Promise<void>;
  onFailure: (failure: PageFailure) => void;
}

interface FilterPage {
  frameRef: RefObject<WebFrameHandle | null>;
  /** Undefined until the page has counted the faces. */
  analysis: Analysis | undefined;
  filterId: SelfieFilterId;
  isExporting: boolean;
  handleMessage: (data: string) => void;
  selectFilter: (filterId: SelfieFilterId) => void;
  exportSelfie: () => void;
}

/** The app's side of the protocol in `domain/selfie/messages.ts`, for one page load and one photo. */
export function useFilterPage({ photoUri, onExported, onFailure }: FilterPageOptions): FilterPage {
  const frameRef = useRef<WebFrameHandle>(null);
  const [analysis, setAnalysis] = useState<Analysis>();
  const [filterId, setFilterId] = useState<SelfieFilterId>(SELFIE_FILTERS[0].id);
  const [isExporting, setIsExporting] = useState(false);
  const sendMessage = (message: SelfieAppMessage): void => frameRef.current?.sendMessage(message);

  useEffect(() => {
    if (analysis) return;
    const timer = setTimeout(() => onFailure('unreachable'), ANALYSIS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [analysis, onFailure]);

  function handleMessage(data: string): void {
    const message = parseJson(data, selfiePageMessageSchema);
    switch (message?.type) {
      case 'ready':
        // A filter can be selected while the page loads.
        sendMessage({ type: 'selectFilter', filterId });
        return sendMessage({ type: 'setPhoto', photoUri });
      case 'analyzed':
        return setAnalysis(message);
      case 'exported':
        if (isExporting) void onExported(message).finally(() => setIsExporting(false));
        return;
      case 'failed':
        return onFailure(message.request === 'setPhoto' ? 'photoInvalid' : 'serverFailed');
    }
  }

  return {
    frameRef,
    analysis,
    filterId,
    isExporting,
    handleMessage,
    selectFilter: (nextFilterId) => {
      setFilterId(nextFilterId);
      sendMessage({ type: 'selectFilter', filterId: nextFilterId });
    },
    exportSelfie: () => {
      setIsExporting(true);
      sendMessage({ type: 'export' });
    },
  };
}
