import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';
import { z } from 'zod';

import { emulateDevice } from '../dev/chromium/devices';
import { findAccessibilityViolations } from '../dev/chromium/findAccessibilityViolations';
import { launchChromium } from '../dev/chromium/launchChromium.mts';
import { openPreviewPage } from '../dev/chromium/openPreviewPage';
import { startPreviewServer } from '../dev/chromium/startPreviewServer';
import { emulateTextScale } from './screenshots/emulateTextScale';
import type { Scene } from './screenshots/Scene';

const SCENE_DIRECTORY = join(__dirname, 'screenshots');
const OUTPUT_DIRECTORY = 'screenshots';
/** Lets layout effects and the safe-area measurement follow a change of size or scheme. */
const LAYOUT_DELAY_MS = 300;
const ANIMATION_DELAY_MS = 700;

const { values: options, positionals: nameFilters } = parseArgs({
  allowPositionals: true,
  options: {
    size: { type: 'string', multiple: true, default: ['phone', 'small', 'tablet'] },
    scheme: { type: 'string', multiple: true, default: ['light', 'dark'] },
    'pixel-ratio': { type: 'string', default: '1' },
    'large-text': { type: 'boolean', default: false },
    axe: { type: 'boolean', default: false },
  },
});
const deviceNames = z.array(z.enum(['phone', 'small', 'tablet'])).parse(options.size);
const colorSchemes = z.array(z.enum(['light', 'dark'])).parse(options.scheme);
const deviceScaleFactor = z.coerce.number().positive().parse(options['pixel-ratio']);

async function loadScenes(): Promise<Scene[]> {
  const fileNames = (await readdir(SCENE_DIRECTORY)).filter((name) => name.endsWith('.scenes.ts'));
  const modules: { scenes: Scene[] }[] = await Promise.all(
    fileNames.map((fileName) => import(join(SCENE_DIRECTORY, fileName))),
  );
  return modules
    .flatMap(({ scenes }) => scenes)
    .filter(
      ({ name }) => nameFilters.length === 0 || nameFilters.some((filter) => name.includes(filter)),
    );
}

/** Prepares the scene once, captures it in each size and scheme, and returns its problems. */
async function captureScene(browser: Browser, url: string, scene: Scene): Promise<string[]> {
  const { page, consoleProblems } = await openPreviewPage(browser, url, {
    ...scene,
    contextOptions: { deviceScaleFactor, ...scene.contextOptions },
  });
  const violations: string[] = [];
  const failurePath = join(OUTPUT_DIRECTORY, `${scene.name}-failed.png`);
  await rm(failurePath, { force: true });
  try {
    await scene.prepare?.(page);
    await page.waitForTimeout(ANIMATION_DELAY_MS);
    for (const deviceName of deviceNames) {
      await emulateDevice(page, deviceName);
      for (const colorScheme of colorSchemes) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        if (options['large-text']) {
          await emulateTextScale(page, 2);
          await page.waitForTimeout(LAYOUT_DELAY_MS);
        }
        const suffix = options['large-text'] ? '-large-text' : '';
        await page.screenshot({
          path: join(OUTPUT_DIRECTORY, `${scene.name}-${deviceName}-${colorScheme}${suffix}.png`),
        });
        if (options.axe) violations.push(...(await findAccessibilityViolations(page)));
      }
    }
    return [...consoleProblems, ...violations];
  } catch (error) {
    await page.screenshot({ path: failurePath });
    return [String(error), ...consoleProblems, ...violations];
  } finally {
    await page.context().close();
  }
}

async function captureScreenshots(): Promise<void> {
  const scenes = await loadScenes();
  if (scenes.length === 0) throw new Error(`No scene name contains ${nameFilters.join(' or ')}`);
  const server = await startPreviewServer();
  const browser = await launchChromium();
  try {
    for (const scene of scenes) {
      const problems = await captureScene(browser, server.url, scene);
      console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${scene.name}`);
      new Set(problems).forEach((problem) => console.error(problem));
      if (problems.length > 0) process.exitCode = 1;
    }
  } finally {
    await browser.close();
    await server.close();
  }
}

captureScreenshots();
