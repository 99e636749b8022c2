import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Page } from '@playwright/test';
import sirv from 'sirv';

import catalogue from '@/content/games.json';
import { ENGINES } from '@/domain/games/engines';
import {
  gameToAppMessageSchema,
  type AppToGameMessage,
  type GameAccessibility,
} from '@/domain/games/messages';
import { gameDefinitionSchema, type GameDefinition } from '@/domain/games/schema';
import { buildGamePages } from '@/scripts/build/buildGamePages';

import type { GameRoot } from './games';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; style-src 'unsafe-inline'; " +
  "img-src 'self' data: blob:; font-src 'self'; connect-src data: blob:";
const BACKGROUNDS = { arcade: '#FF8C42', puzzle: '#5F49C4' };
const DEFAULT_ACCESSIBILITY = { uppercase: false, lowSaturation: false, reducedMotion: false };

export const GAMES = gameDefinitionSchema.array().parse(catalogue);

export interface GameServer {
  url: string;
  directory: string;
  close: () => Promise<void>;
}

export interface GameHost {
  frame: GameRoot;
  sendMessage: (message: AppToGameMessage) => Promise<void>;
  startGame: (accessibility?: Partial<GameAccessibility>) => Promise<void>;
  /** The score of each `finished` message so far. */
  finishedScores: number[];
}

export function getGame(gameId: string): GameDefinition {
  const game = GAMES.find(({ id }) => id === gameId);
  if (!game) throw new Error(`gameId "${gameId}" is not in content/games.json.`);
  return game;
}

/** Builds the pages into a temporary directory and serves them on loopback with production's headers. */
export async function startGameServer(): Promise<GameServer> {
  const directory = await mkdtemp(path.join(tmpdir(), 'game-pages-'));
  await buildGamePages(directory);
  const serveFile = sirv(directory, {
    maxAge: 3600,
    setHeaders(response) {
      response.setHeader('Content-Security-Policy', CONTENT_SECURITY_POLICY);
      response.setHeader('Access-Control-Allow-Origin', '*');
    },
  });
  const server = createServer(serveFile);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    directory,
    async close() {
      server.closeAllConnections();
      server.close();
      await rm(directory, { recursive: true });
    },
  };
}

/** Loads the page as the browser preview does. */
async function loadInIframe(page: Page, url: string, background: string): Promise<GameRoot> {
  await page.setContent(`
    <body style="margin: 0; background: ${background}">
      <iframe sandbox="allow-scripts" src="${url}" style="position: fixed; width: 100%; height: 100%; border: 0"></iframe>
    </body>`);
  return page.frameLocator('iframe');
}

/** Loads the page as a WebView does. */
export async function loadAsTopLevel(page: Page, url: string): Promise<GameRoot> {
  await page.goto(url);
  return page.locator('html');
}

/** Stands in for the app: loads the game's page and waits for `ready`. */
export async function openGame(
  page: Page,
  server: GameServer,
  game: GameDefinition,
  loadPage = loadInIframe,
): Promise<GameHost> {
  const { settings, maxScore } = game;
  const finishedScores: number[] = [];
  let resolveReady = () => {};
  const ready = new Promise<void>((resolve) => (resolveReady = resolve));
  await page.exposeFunction('receiveGameMessage', (data: string) => {
    const message = gameToAppMessageSchema.parse(JSON.parse(data));
    if (message.type === 'ready') resolveReady();
    if (message.type === 'finished') finishedScores.push(message.score);
  });
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (data) => receiveGameMessage(data) }');
  const background = BACKGROUNDS[ENGINES[settings.engine].kind];
  const frame = await loadPage(page, `${server.url}/${settings.engine}.html`, background);
  await ready;

  // Awaiting the event keeps a following clock change from overtaking the message.
  async function sendMessage(message: AppToGameMessage): Promise<void> {
    await frame.locator('body').evaluate(
      (_, data) =>
        new Promise((resolve) => {
          window.addEventListener('message', () => resolve(undefined), { once: true });
          window.postMessage(data, '*');
        }),
      JSON.stringify(message),
    );
  }

  return {
    frame,
    finishedScores,
    sendMessage,
    startGame: (accessibility) =>
      sendMessage({
        type: 'start',
        settings,
        maxScore,
        seed: 7,
        accessibility: { ...DEFAULT_ACCESSIBILITY, ...accessibility },
      }),
  };
}
