import type { NormalizedText } from '../normalizeText';

import { containsGrooming } from './contact/grooming';
import { proposesMeeting } from './contact/meetings';
import { asksPersonalQuestion } from './contact/personalQuestions';
import { requestsSecrecy } from './contact/secrecy';

export function isUnsafeContact(text: NormalizedText): boolean {
  return (
    asksPersonalQuestion(text) || requestsSecrecy(text) || containsGrooming(text) || proposesMeeting(text)
  );
}
