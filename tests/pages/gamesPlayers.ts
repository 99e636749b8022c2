import type { Locator, Page } from '@playwright/test';

import { FULL_LINES, readLine } from '@/webviews/games/wordSearch/lines';

import type { GameRoot } from './games';

// Each function makes one move from what the page shows, as a player would.

async function getCenter(locator: Locator): Promise<[number, number]> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box.`);
  return [box.x + box.width / 2, box.y + box.height / 2];
}

async function clickCenter(page: Page, locator: Locator): Promise<void> {
  await page.mouse.click(...(await getCenter(locator)));
}

async function dragBetween(page: Page, from: Locator, to: Locator): Promise<void> {
  await page.mouse.move(...(await getCenter(from)));
  await page.mouse.down();
  await page.mouse.move(...(await getCenter(to)));
  await page.mouse.up();
}

function getButtonNames(root: GameRoot): Promise<string[]> {
  return root.getByRole('button').evaluateAll((buttons) => buttons.map((button) => button.ariaLabel ?? ''));
}

/** Waits for the board's entrance, during which its cells are not yet where they will be. */
export async function waitForBoard(root: GameRoot): Promise<void> {
  await root
    .locator('.board')
    .evaluate((board) =>
      Promise.all(board.getAnimations({ subtree: true }).map(({ finished }) => finished)).then(() => {}),
    );
}

/** Drags one tile to its cell, and returns whether any tile was out of place. */
export async function placeTile(page: Page, root: GameRoot): Promise<boolean> {
  const homeIndexes = (await getButtonNames(root)).map((name) => Number(name.match(/\d+/)) - 1);
  const fromIndex = homeIndexes.findIndex((homeIndex, cellIndex) => homeIndex !== cellIndex);
  if (fromIndex === -1) return false;
  const cells = root.getByRole('button');
  await dragBetween(page, cells.nth(fromIndex), cells.nth(homeIndexes[fromIndex] ?? 0));
  return true;
}

/** Looks at every card in order, then matches the pairs that remain. */
export async function clearMemoryBoard(page: Page, root: GameRoot): Promise<void> {
  const cards = root.getByRole('button');
  const cardCount = await cards.count();
  const firstIndexes = new Map<string | undefined, number>();
  const pairs: number[] = [];
  for (let cardIndex = 0; cardIndex < cardCount; cardIndex += 1) {
    await clickCenter(page, cards.nth(cardIndex));
    const [, pictureName, matched] = (await getButtonNames(root))[cardIndex]?.split(', ') ?? [];
    const partnerIndex = firstIndexes.get(pictureName);
    if (partnerIndex !== undefined && !matched) pairs.push(partnerIndex, cardIndex);
    firstIndexes.set(pictureName, cardIndex);
  }
  for (const cardIndex of pairs) await clickCenter(page, cards.nth(cardIndex));
}

export async function traceWord(page: Page, root: GameRoot, word: string): Promise<void> {
  const cells = root.getByRole('button');
  const letters = await cells.allTextContents();
  const line = FULL_LINES.find((candidate) => readLine(letters, candidate).includes(word)) ?? [];
  const offset = readLine(letters, line).indexOf(word);
  await dragBetween(page, cells.nth(line[offset] ?? 0), cells.nth(line[offset + word.length - 1] ?? 0));
}

/** Touches the field below the lowest treat. */
export async function steerToTreat(page: Page, root: GameRoot): Promise<void> {
  const [x] = await root
    .locator('.is-treat')
    .evaluateAll((treats) =>
      treats.map((treat) => treat.getBoundingClientRect()).map((box) => box.x + box.width / 2),
    );
  if (x !== undefined) await page.mouse.click(x, (await getCenter(root.locator('.catcher')))[1]);
}
