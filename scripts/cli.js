import { ensureInstalled } from './lib/install.js';

ensureInstalled();
await import('../bin/art-inventory.js');
