import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';

export type GameRoot = FrameLocator | Locator;

const POINTS_PER_BUBBLE = 10;
const COUNTDOWN_MILLISECONDS = 2500;
const ENDING_MILLISECONDS = 2000;
const STEP_MILLISECONDS = 500;

export function getScoreLocator(root: GameRoot): Locator {
  return root.getByRole('group', { name: 'Score' });
}

async function getRemainingSeconds(root: GameRoot): Promise<number> {
  const [minutes = 0, seconds = 0] = (await root.getByRole('timer').innerText()).split(':').map(Number);
  return minutes * 60 + seconds;
}

/** Stops the installed clock. `pauseAt` rejects a time that has passed, so it aims a little ahead. */
export async function pauseClock(page: Page): Promise<void> {
  await expect(async () => {
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  }).toPass();
}

export async function skipCountdown(page: Page): Promise<void> {
  await page.clock.fastForward(COUNTDOWN_MILLISECONDS);
}

export async function skipEnding(page: Page): Promise<void> {
  await page.clock.fastForward(ENDING_MILLISECONDS);
}

export async function runOutTimer(page: Page, root: GameRoot): Promise<void> {
  await page.clock.fastForward((await getRemainingSeconds(root)) * 1000 + STEP_MILLISECONDS);
  await skipEnding(page);
}

/** Clicks a matching bubble that is wholly inside the field, and returns whether there was one. */
export async function popMatchingBubble(page: Page, root: GameRoot): Promise<boolean> {
  const scene = root.locator('.scene');
  // One evaluation, because a role query for each bubble takes longer than a frame.
  const offset = await scene.evaluate((element) => {
    const field = element.getBoundingClientRect();
    const targetName = document.querySelector('[role="status"] img')?.getAttribute('alt');
    const box = [...element.querySelectorAll(`button[aria-label="${targetName} bubble"]`)]
      .map((bubble) => bubble.getBoundingClientRect())
      .find(({ top, bottom }) => top > field.top && bottom < field.bottom);
    return box && { x: box.x + box.width / 2 - field.x, y: box.y + box.height / 2 - field.y };
  });
  const sceneBox = offset && (await scene.boundingBox());
  if (!offset || !sceneBox) return false;
  await page.mouse.click(sceneBox.x + offset.x, sceneBox.y + offset.y);
  return true;
}

/**
 * Plays a started Bubble Pop to exactly `targetScore`, then lets its timer run out, so that the page
 * sends `finished`. Call `page.clock.install()` before the game's page loads. The clock is running
 * again on return, up to a minute ahead.
 */
export async function playBubblePop(page: Page, root: GameRoot, targetScore: number): Promise<void> {
  await expect(getScoreLocator(root)).toHaveText('0');
  await pauseClock(page);
  await skipCountdown(page);
  for (let score = POINTS_PER_BUBBLE; score <= targetScore; score += POINTS_PER_BUBBLE) {
    while (!(await popMatchingBubble(page, root))) {
      expect(await getRemainingSeconds(root), `seconds left to reach ${score}`).toBeGreaterThan(0);
      await page.clock.runFor(STEP_MILLISECONDS);
    }
    await expect(getScoreLocator(root)).toHaveText(String(score));
  }
  await runOutTimer(page, root);
  await page.clock.resume();
}
