import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { INTL_TAGS, type Locale, type SignedIn } from '@art-inventory/core';
import { chromium, type BrowserContext } from '@playwright/test';
import { findBrowser } from '../../scripts/lib/browser.js';
import { cameraFilm, drawnVase } from './pictures';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
export const DESK = { width: 1280, height: 800 };

export interface DeviceOptions {
  /** The server's address. */
  url: string;
  /** Who is already signed in. Left out, the app is freshly installed. */
  member?: SignedIn;
  locale?: Locale;
  viewport?: { width: number; height: number };
  deviceScaleFactor?: number;
  hasTouch?: boolean;
  timezoneId?: string;
  /** What the camera sees: a picture, or `denied`. A drawn vase when left out. */
  camera?: Buffer | 'denied';
  /** Off unless asked for, since `page.route` does not see what a service worker fetches. */
  serviceWorker?: boolean;
}

/** Collects what no test should cause: errors in the page, and requests to another host. */
function watch(context: BrowserContext, url: string, faults: string[]): void {
  context.on('weberror', (fault) => faults.push(`Uncaught: ${fault.error().stack ?? fault.error()}`));
  context.on('console', (message) => {
    // The browser logs each refusal and each call made offline, which the app handles.
    const isCall =
      message.text().startsWith('Failed to load resource') && message.location().url.includes('/api/');
    if (message.type() === 'error' && !isCall)
      faults.push(`Console: ${message.text()} (${message.location().url})`);
  });
  context.on('request', (request) => {
    const isRemote = /^(https?|wss?):/.test(request.url()) && !request.url().startsWith(`${url}/`);
    if (isRemote) faults.push(`Request to another host: ${request.url()}`);
  });
}

/** A browser with a profile of its own on disk, as SQLite is far slower in a private one. */
export async function openDevice(options: DeviceOptions) {
  const { url, member, locale = member?.user.locale ?? 'en', camera, serviceWorker, ...screen } = options;
  const folder = await mkdtemp(path.join(os.tmpdir(), 'art-inventory-device-'));
  const film = path.join(folder, 'camera.mjpeg');
  /** Takes effect the next time that the camera opens. */
  const aimCamera = async (picture: Buffer) => writeFile(film, await cameraFilm(picture));
  await aimCamera(camera instanceof Buffer ? camera : await drawnVase());
  const faults: string[] = [];

  async function launch({ offline = false } = {}) {
    const context = await chromium.launchPersistentContext(path.join(folder, 'profile'), {
      executablePath: findBrowser(),
      args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${film}`],
      baseURL: url,
      viewport: PHONE,
      locale: INTL_TAGS[locale],
      permissions: camera === 'denied' ? [] : ['camera', 'clipboard-read', 'clipboard-write'],
      serviceWorkers: serviceWorker ? 'allow' : 'block',
      offline,
      ...screen,
    });
    watch(context, url, faults);
    return { context, page: context.pages()[0] ?? (await context.newPage()) };
  }

  const device = {
    ...(await launch()),
    faults,
    aimCamera,
    /** Quits the browser and starts it again on the same profile; `page` and `context` are then new. */
    async restart(how?: { offline?: boolean }) {
      await device.context.close();
      Object.assign(device, await launch(how));
    },
    async close() {
      await device.context.close();
      await rm(folder, { recursive: true, force: true, maxRetries: 5 });
    },
  };
  if (member) {
    const notes = {
      token: member.token,
      account: JSON.stringify({ serverUrl: url, user: member.user, unsent: {} }),
    };
    // Once only, so that a sign-out lasts through a reload.
    await device.context.addInitScript(
      `if (location.origin === ${JSON.stringify(url)} && !localStorage.installed)
        Object.assign(localStorage, ${JSON.stringify({ ...notes, installed: 'yes' })});`,
    );
  }
  return device;
}
export type Device = Awaited<ReturnType<typeof openDevice>>;
