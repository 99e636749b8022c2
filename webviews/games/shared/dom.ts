import type { PictureId } from '@/domain/pictures';

import type { Point } from './math';

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  className: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.className = className;
  element.append(...children);
  return element;
}

export function getPictureUrl(pictureId: PictureId): string {
  return `pictures/${pictureId}.webp`;
}

export function createPicture(pictureId: PictureId, className = ''): HTMLImageElement {
  const image = createElement('img', className);
  image.src = getPictureUrl(pictureId);
  image.alt = '';
  image.draggable = false;
  return image;
}

/** Sets a CSS custom property, such as `--row`, for each entry of `variables`. */
export function setVariables(element: HTMLElement, variables: Record<string, number | string>): void {
  for (const [name, value] of Object.entries(variables)) {
    element.style.setProperty(`--${name}`, String(value));
  }
}

/** Returns the center of `element` in viewport pixels. */
export function getCenter(element: Element): Point {
  const { left, top, width, height } = element.getBoundingClientRect();
  return { x: left + width / 2, y: top + height / 2 };
}

/** Calls `onResize` with the size of `element` in pixels, after its first layout and each change. */
export function observeSize(element: Element, onResize: (width: number, height: number) => void): void {
  new ResizeObserver(([entry]) => {
    if (entry) onResize(entry.contentRect.width, entry.contentRect.height);
  }).observe(element);
}

/** Returns the theme's tint for `index`; consecutive indexes differ. */
export function getTint(index: number): { tint: string; 'tint-strong': string } {
  const tintNumber = (index % 6) + 1;
  return { tint: `var(--tint-${tintNumber})`, 'tint-strong': `var(--tint-strong-${tintNumber})` };
}
