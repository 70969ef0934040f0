import { AppState } from 'react-native';
import { uses24HourClock } from 'react-native-localize';

import { createNativeAppLifecycle } from '../../src/adapters/createNativeAppLifecycle';
import { createNativeClock } from '../../src/adapters/createNativeClock';
import { createNativeDeviceLocale } from '../../src/adapters/createNativeDeviceLocale';
import { createNativePrivacyCover } from '../../src/adapters/createNativePrivacyCover';
import { getNativeAppInfo } from '../../src/adapters/getNativeAppInfo';
import NativeInksetDevice from '../../src/adapters/specs/NativeInksetDevice';
import type { AppLifecycleState } from '../../src/core/platform/AppLifecycle';
import { createObservable } from '../../src/core/util/observable';

jest.mock('react-native-localize', () => ({ uses24HourClock: jest.fn(() => false) }));
jest.mock('../../src/adapters/specs/NativeInksetDevice', () => ({
  getMonotonicTime: jest.fn(),
  getTimeZone: jest.fn(),
  getFirstWeekday: jest.fn(() => 1),
  getDayMonthPattern: jest.fn(() => 'MMMM d'),
  getAppVersion: () => '1.2.0',
  getBuildNumber: () => '34',
  setPrivacyCoverEnabled: jest.fn(),
  hidePrivacyCover: jest.fn(),
}));

const nativeModule = jest.mocked(NativeInksetDevice);

describe('clock', () => {
  function createClock() {
    nativeModule.getMonotonicTime.mockReturnValue(5000);
    const lifecycle = createObservable<AppLifecycleState>('background');
    return { clock: createNativeClock(lifecycle), lifecycle, callback: jest.fn() };
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('reads the time zone again on each call', () => {
    const { clock } = createClock();
    nativeModule.getTimeZone.mockReturnValueOnce('Europe/London').mockReturnValueOnce('Asia/Tokyo');

    expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual(['Europe/London', 'Asia/Tokyo']);
  });

  it('fires a timer after delayMs', () => {
    const { clock, callback } = createClock();
    clock.startTimer(callback, 1000);

    jest.advanceTimersByTime(999);
    expect(callback).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('fires a postponed timer on activation when its monotonic deadline has passed', () => {
    const { clock, lifecycle, callback } = createClock();
    clock.startTimer(callback, 1000);

    nativeModule.getMonotonicTime.mockReturnValue(9000);
    lifecycle.setValue('active');
    jest.advanceTimersByTime(0);

    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('does not restart a timer that has fired', () => {
    const { clock, lifecycle, callback } = createClock();
    clock.startTimer(callback, 1000);
    jest.runAllTimers();

    lifecycle.setValue('active');
    jest.runAllTimers();

    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('does not restart a timer that an earlier listener cancels during activation', () => {
    const { clock, lifecycle, callback } = createClock();
    lifecycle.subscribe(() => cancelTimer());
    const cancelTimer = clock.startTimer(callback, 1000);

    lifecycle.setValue('active');
    jest.runAllTimers();

    expect(callback).not.toHaveBeenCalled();
  });
});

describe('lifecycle', () => {
  it.each([
    ['active', 'active'],
    ['inactive', 'inactive'],
    ['background', 'background'],
    ['unknown', 'inactive'],
  ] as const)('maps the AppState %s to %s', (appState, expectedState) => {
    const lifecycle = createNativeAppLifecycle();
    const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;

    listener(appState);

    expect(lifecycle.getValue()).toBe(expectedState);
  });
});

describe('regional format', () => {
  const { getRegionalFormat } = createNativeDeviceLocale();

  it.each([
    ['d MMMM', true],
    ['MMMM d', false],
    ["d 'de' MMMM", true],
    ["'de' LLLL d", false],
    ['M月d日', false],
  ])('reads the pattern %s as isDayBeforeMonth %s', (pattern, isDayBeforeMonth) => {
    nativeModule.getDayMonthPattern.mockReturnValueOnce(pattern);

    expect(getRegionalFormat()).toMatchObject({ isDayBeforeMonth });
  });

  it("converts Foundation's Monday, 2, to 1", () => {
    nativeModule.getFirstWeekday.mockReturnValueOnce(2);

    expect(getRegionalFormat().firstWeekday).toBe(1);
  });

  it('follows the 24-hour setting', () => {
    jest.mocked(uses24HourClock).mockReturnValueOnce(true);

    expect(getRegionalFormat().uses24HourClock).toBe(true);
  });
});

it('enables the native privacy cover', () => {
  createNativePrivacyCover().setEnabled(true);

  expect(nativeModule.setPrivacyCoverEnabled).toHaveBeenCalledWith(true);
});

it('hides the native privacy cover', () => {
  createNativePrivacyCover().hideCover();

  expect(nativeModule.hidePrivacyCover).toHaveBeenCalledTimes(1);
});

it("reads the bundle's version and build number", () => {
  expect(getNativeAppInfo()).toEqual({ version: '1.2.0', buildNumber: '34' });
});
