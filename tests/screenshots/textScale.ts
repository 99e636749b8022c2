import type { Page } from '@playwright/test';

/** The tab bar's labels set `maxFontSizeMultiplier`, which the browser's elements do not show. */
const TAB_BAR_MAX_SCALE = 1.1;

/** Scales the font size and line height of the text on screen, as the phone's text size setting does. */
export async function setTextScale(page: Page, scale: number) {
  await page.evaluate(
    ([requestedScale, tabBarMaxScale]) => {
      const elements = [
        ...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input, textarea'),
      ];
      for (const element of elements)
        element.getAnimations().forEach((animation) => animation.id === 'textScale' && animation.cancel());
      const sizes = elements
        .map((element) => ({ element, style: getComputedStyle(element) }))
        .filter(({ style }) => style.fontFamily.includes('Lexend'))
        .map(({ element, style }) => ({ element, fontSize: style.fontSize, lineHeight: style.lineHeight }));
      for (const { element, fontSize, lineHeight } of sizes) {
        const isInTabBar = element.closest('[data-testid="tab-bar"]') !== null;
        const factor = isInTabBar ? Math.min(requestedScale, tabBarMaxScale) : requestedScale;
        // An animation overrides the element's style without replacing it, and can be cancelled.
        if (factor !== 1)
          element.animate(
            {
              fontSize: `calc(${fontSize} * ${factor})`,
              lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${factor})`,
            },
            { id: 'textScale', fill: 'forwards' },
          );
      }
    },
    [scale, TAB_BAR_MAX_SCALE],
  );
}
