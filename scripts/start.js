import { ensureInstalled } from './lib/install.js';
import { ensureWebApp } from './lib/webApp.js';

ensureInstalled();
ensureWebApp();
process.argv.splice(2, 0, 'serve');
await import('../bin/art-inventory.js');
