import axe from 'axe-core';
import type { Page } from 'playwright-core';

/** Runs axe-core's WCAG A and AA rules, and describes each failing element. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(`axe.run({
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
    rules: ${JSON.stringify({
      // Asks for a browser tab stop. VoiceOver scrolls any ScrollView.
      'scrollable-region-focusable': { enabled: false },
      // Expects all visible text in the name. A row's secondary text is its hint instead, and the
      // ring's name spells out its digits.
      'label-content-name-mismatch': { enabled: false },
    })},
  })`);
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
  );
}
