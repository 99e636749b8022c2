import type { Face } from '@/domain/selfie/faceDetector';
import { getAnchoredPose, getInitialManualPose } from '@/domain/selfie/filterPose';
import { SELFIE_FILTERS, type SelfieFilterId } from '@/domain/selfie/filters';
import { FRAME_SIZE } from '@/domain/selfie/findFaces';
import type { SelfieAppMessage, SelfiePageMessage } from '@/domain/selfie/messages';

import { sendToApp, subscribeToApp } from '../bridge';

import { loadImage } from './canvas';
import { detectFaces } from './detectFaces';
import { renderSprite } from './drawDisguise';
import { renderPreview } from './renderPreview';
import { Stage, type Placement } from './Stage';
import './selfie.css';

/** Sharp on a close-up, whose eyes are about 200 px apart. */
const STAGE_PIXELS_PER_UNIT = 2;

const stage = new Stage(document.body);

/** Returns null for several faces: one filter cannot disguise them all. */
function getPlacement([face, otherFace]: Face[]): Placement | null {
  if (otherFace) return null;
  if (face) return { pose: getAnchoredPose(face.landmarks), isAnchored: true };
  return { pose: getInitialManualPose(FRAME_SIZE), isAnchored: false };
}

async function setPhoto(photoUri: string): Promise<void> {
  // A failed retake must not leave the previous photo available for export.
  stage.setPhoto(null, null);
  const photo = await loadImage(photoUri);
  stage.setPhoto(photo, null);

  const faces = await detectFaces(photo);
  const placement = getPlacement(faces ?? []);
  const previews = [];
  if (placement) {
    for (const { id } of SELFIE_FILTERS) {
      previews.push({ filterId: id, uri: await renderPreview(photo, placement.pose, id) });
    }
  }
  stage.setPhoto(photo, placement);
  sendToApp<SelfiePageMessage>({ type: 'analyzed', faceCount: faces?.length ?? null, previews });
}

async function selectFilter(filterId: SelfieFilterId): Promise<void> {
  stage.setSprite(await renderSprite(filterId, STAGE_PIXELS_PER_UNIT));
}

async function handleMessage(message: SelfieAppMessage): Promise<void> {
  switch (message.type) {
    case 'setPhoto':
      return setPhoto(message.photoUri);
    case 'selectFilter':
      return selectFilter(message.filterId);
    case 'export':
      return sendToApp<SelfiePageMessage>({ type: 'exported', ...stage.exportPhoto() });
  }
}

let queueTail = Promise.resolve();

/** Handles messages in order, so that a retake or an export cannot overtake a running detection. */
function enqueueMessage(message: SelfieAppMessage): void {
  queueTail = queueTail
    .then(() => handleMessage(message))
    .catch(() => sendToApp<SelfiePageMessage>({ type: 'failed', request: message.type }));
}

enqueueMessage({ type: 'selectFilter', filterId: SELFIE_FILTERS[0].id });
subscribeToApp(enqueueMessage);
sendToApp<SelfiePageMessage>({ type: 'ready' });
