// Finds Chromium for the browser tests. Run as a script, it installs Playwright's own if there is none.
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import which from 'which';

// The headless shell comes first: the whole browser spends a second on its own window in each test.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export const chromiumPath = process.env.CHROMIUM_PATH ?? NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);

if (process.argv[1] === fileURLToPath(import.meta.url) && !chromiumPath && !existsSync(chromium.executablePath())) {
  execSync('npx playwright install chromium', { stdio: 'inherit' });
}
