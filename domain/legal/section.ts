import type { PictureId } from '../pictures';

export interface LegalSection {
  /** Shown in the app and on the consent page; e-mails show only the text. */
  pictureId: PictureId;
  title: string;
  text: string;
}
