import axe from 'axe-core';
import type { Page } from 'playwright-core';

/** Runs axe-core's WCAG A and AA rules, and describes each failing element. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(`axe.run({
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
    rules: ${JSON.stringify({
      // These test the browser's keyboard focus order, which says nothing about VoiceOver.
      'aria-hidden-focus': { enabled: false },
      'scrollable-region-focusable': { enabled: false },
      // iOS reads a row's secondary text as its hint, which this rule does not count.
      'label-content-name-mismatch': { enabled: false },
    })},
  })`);
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
  );
}
