import { showToast } from '@/components/ui/Toast';
import type { ScreeningResult } from '@/domain/screening/categories';
import { BLOCK_MESSAGES } from '@/domain/screening/messages';

function acceptScreeningResult(result: ScreeningResult): boolean {
  if (result.verdict === 'block') {
    const { title, hint } = BLOCK_MESSAGES[result.category];
    showToast({ kind: 'warning', title, message: hint });
    return false;
  }
  if (result.verdict === 'review' && result.category === 'atRisk') {
    showToast({
      kind: 'info',
      title: 'You matter to us',
      message: 'Please tell a grown-up you trust how you feel. They want to help.',
    });
  }
  return true;
}

/** Returns a function that explains a screening result in a toast, and returns whether the text may be sent. */
export function useTextScreening(): (result: ScreeningResult) => boolean {
  return acceptScreeningResult;
}
