import type { Page } from 'playwright-core';

export const DEVICES = {
  small: { width: 375, height: 667, insetTop: 20, insetBottom: 0 },
  phone: { width: 390, height: 844, insetTop: 47, insetBottom: 34 },
  tablet: { width: 820, height: 1180, insetTop: 24, insetBottom: 20 },
};

export type DeviceName = keyof typeof DEVICES;

export async function emulateDevice(page: Page, deviceName: DeviceName): Promise<void> {
  const { width, height, insetTop, insetBottom } = DEVICES[deviceName];
  await page.evaluate(
    ([top, bottom]) => {
      document.documentElement.style.setProperty('--safe-area-top', `${top}px`);
      document.documentElement.style.setProperty('--safe-area-bottom', `${bottom}px`);
    },
    [insetTop, insetBottom],
  );
  await page.setViewportSize({ width, height });
}
