#!/usr/bin/env node
import { register } from 'tsx/esm/api';

// A tsconfig.json in the operator's folder has nothing to do with this program.
register({ tsconfig: false });
await import('../backend/src/cli/main.ts');
