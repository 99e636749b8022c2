import './scene.css';

import type { GameScene } from '@/domain/games/schema';
import type { PictureId } from '@/domain/pictures';

import { createElement, createPicture, observeSize, setVariables } from './dom';
import type { Point } from './math';

const SCENERY_PICTURES: Record<GameScene, PictureId[]> = {
  ocean: ['coral', 'shell', 'anchor', 'coral'],
  meadow: ['tree', 'tulip', 'mushroom', 'pineTree'],
  sunset: ['ferrisWheel', 'balloon', 'tulip', 'circus'],
  space: ['telescope', 'crystalBall', 'flag', 'volcano'],
};

/** The number of swings that a sprite makes while it crosses the scene. */
const SWAY_CYCLE_COUNT = 2;

/** The backdrop of an arcade game. A position in it is a fraction of its width and height. */
interface Scene {
  element: HTMLElement;
  /** The hills and pictures along the bottom edge. */
  scenery: HTMLElement;
  /** Centers `sprite` on `position` with a transform, which needs no layout. */
  moveSprite: (sprite: HTMLElement, position: Point, tiltDegrees?: number) => void;
}

/** Fills `field` with the scene, and loads `pictureIds` so that no sprite appears blank. */
export function createScene(field: HTMLElement, name: GameScene, pictureIds: PictureId[]): Scene {
  const scenery = createElement('div', 'scenery', ...SCENERY_PICTURES[name].map((id) => createPicture(id)));
  const preloader = createElement('div', '', ...pictureIds.map((id) => createPicture(id)));
  preloader.hidden = true;
  const element = createElement('div', `scene is-${name}`, preloader, scenery);
  field.append(element);

  const positions = new WeakMap<Element, Point>();
  let size = { width: 0, height: 0 };

  function moveSprite(sprite: HTMLElement, position: Point, tiltDegrees = 0): void {
    positions.set(sprite, position);
    sprite.style.transform = `translate(${position.x * size.width}px, ${position.y * size.height}px) rotate(${tiltDegrees}deg)`;
  }

  observeSize(element, (width, height) => {
    size = { width, height };
    setVariables(element, { unit: `${width / 100}px` });
    for (const sprite of element.querySelectorAll<HTMLElement>('.sprite')) {
      const position = positions.get(sprite);
      if (position) moveSprite(sprite, position);
    }
  });

  return { element, scenery, moveSprite };
}

/**
 * Returns a function that adds, moves and removes sprites to match a list of items. A sprite sways by up
 * to `swayDegrees` in the transform that moves it; a CSS animation would add style work to each frame.
 */
export function createSpriteRenderer<Item extends Point & { id: number }>(
  scene: Scene,
  createSprite: (item: Item) => HTMLElement,
  swayDegrees: number,
): (items: Item[]) => void {
  const sprites = new Map<number, HTMLElement>();

  function addSprite(item: Item): HTMLElement {
    const sprite = scene.element.appendChild(createSprite(item));
    sprites.set(item.id, sprite);
    return sprite;
  }

  function removeUnlistedSprites(items: Item[]): void {
    for (const [id, sprite] of sprites) {
      if (items.some((item) => item.id === id)) continue;
      sprite.remove();
      sprites.delete(id);
    }
  }

  return (items) => {
    for (const item of items) {
      const tiltDegrees = swayDegrees * Math.sin(item.y * SWAY_CYCLE_COUNT * 2 * Math.PI + item.id);
      scene.moveSprite(sprites.get(item.id) ?? addSprite(item), item, tiltDegrees);
    }
    if (sprites.size > items.length) removeUnlistedSprites(items);
  };
}
