import { execSync } from 'node:child_process';

export const launchOptions = {
  executablePath: execSync('command -v chromium || command -v chromium-browser')
    .toString()
    .trim(),
  args: [
    '--use-angle=swiftshader',
    '--enable-unsafe-swiftshader',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-quic',
  ],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};
export const SMALL = { width: 320, height: 568 };
export const LANDSCAPE = { width: 844, height: 390 };
export const DESKTOP = { width: 1280, height: 800 };
