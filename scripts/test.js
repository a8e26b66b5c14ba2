import { ensureBrowser } from './lib/browser.js';
import { ensureInstalled } from './lib/install.js';
import { chosenFrom, fail, FRONTEND, programOf, say, succeeds } from './lib/run.js';
import { ensureWebApp } from './lib/webApp.js';

const node = (args, options) => succeeds(process.execPath, args, options);

const SUITES = {
  node: () => node([programOf('vitest'), 'run']),
  native: () => node([programOf('jest')], { cwd: FRONTEND }),
  browser: () => {
    ensureBrowser();
    ensureWebApp();
    return node([programOf('@playwright/test', 'playwright'), 'test']);
  },
};

const asked = chosenFrom(SUITES);
ensureInstalled();
// Once and ahead, so that no test waits for the download. Without it, the model's tests are skipped.
node(['--import', 'tsx', 'backend/tools/fetchModel.ts']);

const failed = asked.filter((name) => {
  say(`\nRunning the ${name} tests…`);
  return !SUITES[name]();
});
if (failed.length > 0) fail(`\nFailed: ${failed.join(', ')}.`);
say('\nAll tests passed.');
