import type { PictureId } from '../pictures';

export interface LegalSection {
  /** Shown in the app; e-mails and web pages show only the text. */
  pictureId: PictureId;
  title: string;
  text: string;
}
