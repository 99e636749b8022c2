import type { NormalizedText } from '../normalizeText';

import { containsGrooming } from './contact/grooming';
import { containsManipulation } from './contact/manipulation';
import { proposesMeeting } from './contact/meetings';
import { asksPersonalQuestion } from './contact/personalQuestions';
import { requestsSecrecy } from './contact/secrecy';
import { probesSupervision } from './contact/supervision';

export function isUnsafeContact(text: NormalizedText): boolean {
  return (
    asksPersonalQuestion(text) ||
    requestsSecrecy(text) ||
    containsGrooming(text) ||
    proposesMeeting(text) ||
    containsManipulation(text) ||
    probesSupervision(text)
  );
}
