import type { Page } from '@playwright/test';

import { getCyclicItem } from '@/webviews/games/shared/math';
import { FULL_LINES, readLine } from '@/webviews/games/wordSearch/lines';

import type { GameRoot } from './games';

// Each function makes one move from what the page shows, as a player would.

interface GameButton {
  name: string;
  text: string;
  center: [x: number, y: number];
}

/** Reads every button in one evaluation. The game's page fills the viewport, so the coordinates agree. */
function listButtons(root: GameRoot): Promise<GameButton[]> {
  return root.locator('button').evaluateAll((buttons) =>
    buttons.map((button): GameButton => {
      const { x, y, width, height } = button.getBoundingClientRect();
      return {
        name: button.ariaLabel ?? '',
        text: button.textContent,
        center: [x + width / 2, y + height / 2],
      };
    }),
  );
}

async function dragBetween(page: Page, from: GameButton, to: GameButton): Promise<void> {
  await page.mouse.move(...from.center);
  await page.mouse.down();
  await page.mouse.move(...to.center);
  await page.mouse.up();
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
  const cells = await listButtons(root);
  const getHomeIndex = ({ name }: GameButton) => Number(name.match(/\d+/)) - 1;
  const from = cells.find((cell, cellIndex) => getHomeIndex(cell) !== cellIndex);
  if (from) await dragBetween(page, from, getCyclicItem(cells, getHomeIndex(from)));
  return from !== undefined;
}

/** Looks at every card in order, then matches the pairs that remain. */
export async function clearMemoryBoard(page: Page, root: GameRoot): Promise<void> {
  const cards = await listButtons(root);
  const firstCards = new Map<string | undefined, GameButton>();
  const pairedCards: GameButton[] = [];
  for (const [cardIndex, card] of cards.entries()) {
    await page.mouse.click(...card.center);
    const [, pictureName, matched] = getCyclicItem(await listButtons(root), cardIndex).name.split(', ');
    const partner = firstCards.get(pictureName);
    if (partner && !matched) pairedCards.push(partner, card);
    firstCards.set(pictureName, card);
  }
  for (const { center } of pairedCards) await page.mouse.click(...center);
}

export async function traceWord(page: Page, root: GameRoot, word: string): Promise<void> {
  const cells = await listButtons(root);
  const letters = cells.map(({ text }) => text);
  const line = FULL_LINES.find((candidate) => readLine(letters, candidate).includes(word)) ?? [];
  const start = readLine(letters, line).indexOf(word);
  const getCell = (offset: number) => getCyclicItem(cells, getCyclicItem(line, start + offset));
  await dragBetween(page, getCell(0), getCell(word.length - 1));
}

/** Touches the field in line with the lowest treat. */
export async function steerToTreat(page: Page, root: GameRoot): Promise<void> {
  const [x] = await root
    .locator('.is-treat')
    .evaluateAll((treats) =>
      treats.map((treat) => treat.getBoundingClientRect()).map((box) => box.x + box.width / 2),
    );
  const catcher = await root.locator('.catcher').boundingBox();
  if (x !== undefined && catcher) await page.mouse.click(x, catcher.y);
}
