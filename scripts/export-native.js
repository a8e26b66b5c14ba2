// Bundles the iOS and Android apps, which catches imports that only the web accepts. Needs no SDK.
import fs from 'node:fs';
import { exportApp } from './lib/expo.js';

// The Hermes compiler has no build for Linux or Windows on Arm.
const hasCompiler = process.arch === 'x64' || process.platform === 'darwin';
const options = ['--platform', 'ios', '--platform', 'android', ...(hasCompiler ? [] : ['--no-bytecode'])];
fs.rmSync(exportApp('native-build', options), { recursive: true });
