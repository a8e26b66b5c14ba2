import type { Locale, SignedIn } from '@art-inventory/core';
import { createApi, type Api } from '@/api/client';
import { deviceLocale } from '@/locales/i18n';
import { host } from '@/platform/host';
import { tokenVault } from '@/platform/tokenVault';
import { appStore } from './appStore';
import { readNote, writeNote, type Account } from './deviceNotes';
import { noticeActions } from './noticesSlice';
import { applyPreferences } from './preferences';
import { showSaveFailure } from './saveFailure';
import { sessionChanged, type SessionState } from './sessionSlice';
import { eraseStore, openWorkspace, storeNameOf, type SignedInWorkspace } from './workspace';

let workspace: SignedInWorkspace | null = null;
let transitions = Promise.resolve();

export const currentWorkspace = () => workspace;

const report = (change: Partial<SessionState>) => void appStore.dispatch(sessionChanged(change));
const claimStorage = () => host.claimStorage(() => report({ phase: 'otherTab' }));

/** One at a time, so that a sign-in never opens a store that a sign-out is still erasing. */
function transition(step: () => Promise<void>): Promise<void> {
  transitions = transitions.then(step).catch((error: unknown) => {
    console.error(error);
    report({ phase: 'broken' });
  });
  return transitions;
}

async function enter(account: Account): Promise<void> {
  workspace = await openWorkspace(account, () => void endSession(account));
  report({ phase: 'signedIn', serverUrl: account.serverUrl, endedFor: null });
  host.keepForOffline();
}

async function leave(endedFor: string | null): Promise<void> {
  const leaving = workspace;
  workspace = null;
  const { notices, preferences } = appStore.getState();
  notices.question?.answer(false);
  appStore.dispatch(noticeActions.questionChanged(null));
  report({ phase: 'signedOut', user: null, endedFor });
  await leaving?.close();
  appStore.dispatch(noticeActions.toastsCleared());
  await writeNote('account', null);
  await tokenVault.erase().catch(() => undefined);
  await Promise.all([writeNote('endedFor', endedFor), writeNote('locale', preferences.locale)]).catch(
    showSaveFailure,
  );
}

/** The server no longer knows the token. The user's work stays for their return. */
function endSession(account: Account): Promise<void> {
  return transition(async () => {
    if (workspace?.account === account) await leave(account.user.email);
  });
}

async function finishErasing(): Promise<void> {
  const name = await readNote('erasing');
  if (!name) return;
  await writeNote('account', null);
  await eraseStore(name);
  await writeNote('erasing', null);
}

export function startSession(): Promise<void> {
  return transition(async () => {
    applyPreferences({ locale: (await readNote('locale')) ?? deviceLocale() });
    if ((await readNote('account')) ?? (await readNote('erasing'))) {
      await claimStorage();
      await finishErasing();
    }
    // Read after the claim, since another tab may have signed out during the wait.
    const account = await readNote('account');
    if (account) return enter(account);
    // The iOS keychain outlives an uninstall, so a token alone signs nobody in.
    await tokenVault.erase().catch(() => undefined);
    const serverUrl = (await readNote('serverUrl')) ?? host.defaultServerUrl;
    report({ phase: 'signedOut', serverUrl, endedFor: await readNote('endedFor') });
  });
}

/** Closes the workspace and keeps the session, as when the app is shut. */
export function stopSession(): Promise<void> {
  return transition(async () => {
    const stopping = workspace;
    workspace = null;
    report({ phase: 'starting' });
    await stopping?.close();
  });
}

/** For the calls that need no session. */
export function guestApi(): Api {
  return createApi({ serverUrl: appStore.getState().session.serverUrl, token: () => null });
}

/** `prove` signs in or accepts an invitation; its failure is the caller's to show. */
export async function signIn(prove: (api: Api) => Promise<SignedIn>): Promise<void> {
  const { serverUrl } = appStore.getState().session;
  const { token, user } = await prove(guestApi());
  await transition(async () => {
    if (workspace) return;
    await claimStorage();
    await finishErasing();
    const account = { serverUrl, user, unsent: {} };
    // In this order, a crash never leaves one user's records beside another's token.
    await writeNote('account', null);
    await tokenVault.write(token);
    await writeNote('account', account);
    await writeNote('endedFor', null);
    await enter(account);
  });
}

/** Erases the user's records and photos from this device, sent or not. */
export function signOut(): Promise<void> {
  return transition(async () => {
    if (!workspace) return;
    const { account, api } = workspace;
    await writeNote('erasing', storeNameOf(account));
    // Without a network the session is left to lapse; its token is erased either way.
    if (appStore.getState().sync.online) api.call('logout').catch(() => undefined);
    await leave(null);
    await finishErasing();
  });
}

export function chooseServer(serverUrl: string): void {
  report({ serverUrl });
  writeNote('serverUrl', serverUrl).catch(showSaveFailure);
}

export function chooseSignInLanguage(locale: Locale): void {
  applyPreferences({ locale });
  writeNote('locale', locale).catch(showSaveFailure);
}
