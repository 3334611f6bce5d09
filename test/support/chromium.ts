import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const DEFAULT_FONT_SIZE = 16;

const NO_BACKGROUND_TRAFFIC = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--no-first-run',
];
// A page that names a real host, such as a link in a message, must never reach it.
const LOOPBACK_ONLY = '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1';
const LOOPBACK_CALLS = ['--use-fake-device-for-media-stream', '--allow-loopback-in-peer-connection'];
// Headless Chromium reports no pointing device. A context with `hasTouch` overrides this.
const MOUSE_SETTINGS =
  'primaryPointerType=4,availablePointerTypes=4,primaryHoverType=2,availableHoverTypes=2';
// This list replaces Playwright's own.
const DISABLED_FEATURES = [
  'WebRtcHideLocalIpsWithMdns',
  // Background traffic.
  'AimEnabled',
  'DialMediaRouteProvider',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // Browser UI that nobody sees, and that costs a second of CPU per context.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
  if (!executablePath) throw new Error('chromium is not on PATH: install it, or set CHROMIUM_PATH');
  return executablePath;
}

/** `textScale` multiplies the browser's default font size, as its settings page does. */
export function getChromiumLaunchOptions(textScale = Number(process.env.TEXT_SCALE ?? 1)): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      ...NO_BACKGROUND_TRAFFIC,
      LOOPBACK_ONLY,
      ...LOOPBACK_CALLS,
      `--blink-settings=${MOUSE_SETTINGS},defaultFontSize=${Math.round(DEFAULT_FONT_SIZE * textScale)}`,
      `--disable-features=${DISABLED_FEATURES}`,
    ],
  };
}
