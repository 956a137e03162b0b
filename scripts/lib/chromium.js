import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = () =>
  process.env.PATH.split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)))
    .find(existsSync);

const executablePath = process.env.CHROMIUM ?? onPath();

/** The browser named by CHROMIUM, else one on PATH, else an installed Google Chrome. */
export const LAUNCH_OPTIONS = {
  ...(executablePath ? { executablePath } : { channel: 'chrome' }),
  args: ['--disable-gpu', '--disable-quic'],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  timezoneId: 'UTC',
};
