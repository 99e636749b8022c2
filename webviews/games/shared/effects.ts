import { createElement, getTint, setVariables } from './dom';
import { createRange, type Point } from './math';

const CONFETTI_PARTICLE_COUNT = 30;
const CONFETTI_DURATION_MS = 1400;

const MOTIONS = {
  bounce: ['scale(1)', 'scale(1.16)', 'scale(0.96)', 'scale(1)'],
  squash: ['scale(1)', 'scale(1.14, 0.8)', 'scale(0.96, 1.06)', 'scale(1)'],
  shake: ['rotate(0)', 'rotate(-9deg)', 'rotate(8deg)', 'rotate(-5deg)', 'rotate(0)'],
};

/** Decoration only: no rule waits for an effect. Each `origin` is in viewport pixels. */
export interface Effects {
  layer: HTMLElement;
  playMotion: (element: Element, motion: keyof typeof MOTIONS) => void;
  showBurst: (origin: Point) => void;
  showConfetti: () => void;
  /** Shows a short text, such as "+10", that floats up from `origin`. */
  showLabel: (text: string, origin: Point) => void;
  /** Shows a brief message near the top of the field, in place of the previous one. */
  showToast: (...content: (Node | string)[]) => void;
}

export function removeAfterAnimation(element: HTMLElement): HTMLElement {
  element.addEventListener('animationend', (event) => {
    if (event.target === element) element.remove();
  });
  return element;
}

export function createEffects(reducedMotion: boolean): Effects {
  const layer = createElement('div', 'effects');
  layer.setAttribute('aria-hidden', 'true');
  let toast: HTMLElement | undefined;

  function addAt(element: HTMLElement, { x, y }: Point): void {
    element.style.left = `${x}px`;
    element.style.top = `${y}px`;
    layer.append(element);
  }

  function showConfetti(): void {
    if (reducedMotion) return;
    const origin = { x: innerWidth / 2, y: innerHeight * 0.45 };
    const radius = innerWidth * 0.6;
    for (const index of createRange(CONFETTI_PARTICLE_COUNT)) {
      const angle = ((index + Math.random()) / CONFETTI_PARTICLE_COUNT) * 2 * Math.PI;
      const distance = radius * (0.5 + Math.random() / 2);
      const [x, y] = [Math.cos(angle) * distance, Math.sin(angle) * distance];
      const particle = createElement('i', 'particle');
      setVariables(particle, getTint(index));
      addAt(particle, origin);
      const keyframes = [
        { transform: 'translate(0, 0) rotate(0) scale(0.6)', easing: 'cubic-bezier(0.1, 0.8, 0.3, 1)' },
        { transform: `translate(${x}px, ${y}px) rotate(200deg) scale(1)`, offset: 0.6, easing: 'ease-in' },
        { transform: `translate(${x}px, ${y + radius / 3}px) rotate(320deg) scale(0)` },
      ];
      particle.animate(keyframes, { duration: CONFETTI_DURATION_MS, fill: 'forwards' }).onfinish = () =>
        particle.remove();
    }
  }

  return {
    layer,
    playMotion(element, motion) {
      if (!reducedMotion)
        element.animate({ transform: MOTIONS[motion] }, { duration: 340, easing: 'ease-out' });
    },
    showBurst(origin) {
      if (!reducedMotion) addAt(removeAfterAnimation(createElement('i', 'burst')), origin);
    },
    showConfetti,
    showLabel: (text, origin) => addAt(removeAfterAnimation(createElement('span', 'label', text)), origin),
    showToast(...content) {
      toast?.remove();
      toast = removeAfterAnimation(createElement('div', 'toast tile', ...content));
      layer.append(toast);
    },
  };
}
