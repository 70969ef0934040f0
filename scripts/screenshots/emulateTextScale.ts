import type { Page } from 'playwright-core';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Scales the text on screen as Dynamic Type does, within the limits that each `Text` sets. */
export async function emulateTextScale(page: Page, scale: number): Promise<void> {
  await page.evaluate((requestedScale) => {
    // React Native Web drops both props, so they are read from the element's React ancestors.
    function getMaxScale(element: HTMLElement): number {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
      for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
        if (fiber.memoizedProps?.maxFontSizeMultiplier)
          return fiber.memoizedProps.maxFontSizeMultiplier;
      }
      return Infinity;
    }

    const selector = ':is([dir="auto"], input, textarea, [contenteditable]):not([data-scaled])';
    const measurements = [...document.querySelectorAll<HTMLElement>(selector)].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of measurements) {
      const elementScale = Math.min(requestedScale, getMaxScale(element));
      element.dataset.scaled = '';
      element.style.fontSize = `calc(${fontSize} * ${elementScale})`;
      if (lineHeight !== 'normal')
        element.style.lineHeight = `calc(${lineHeight} * ${elementScale})`;
    }
  }, scale);
}
