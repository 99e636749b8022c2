import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const SERIOUS_IMPACTS = ['serious', 'critical'];

/** Returns one line for each element with a serious or critical axe violation. */
export async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).exclude('[data-testid="dev-bar"]').analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html, any }) => `${id}: ${any[0]?.message ?? ''} ${html}`));
}
