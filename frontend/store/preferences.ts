import { preferencesSchema, type Preferences } from '@art-inventory/core';
import type { Api } from '@/api/client';
import { CallFailure } from '@/api/failure';
import { i18n } from '@/locales/i18n';
import { host } from '@/platform/host';
import { appStore } from './appStore';
import { writeNote, type Account } from './deviceNotes';
import { showSaveFailure } from './saveFailure';
import { preferencesChanged, sessionChanged } from './sessionSlice';

export function applyPreferences(preferences: Partial<Preferences>): void {
  appStore.dispatch(preferencesChanged(preferences));
  if (!preferences.locale) return;
  if (i18n.language !== preferences.locale) void i18n.changeLanguage(preferences.locale);
  host.declareLanguage(preferences.locale);
}

/** Keeps the user's record the same on the screen, on the device and on the server. */
export class Profile {
  private exchanging = Promise.resolve();
  private stopped = false;

  constructor(
    private account: Account,
    private readonly api: Api,
  ) {
    this.show();
  }

  /** Takes effect at once, and reaches the server when it can. */
  async choose(preferences: Partial<Preferences>): Promise<void> {
    await this.keep({ ...this.account, unsent: { ...this.account.unsent, ...preferences } });
    await this.refresh();
  }

  /** Sends what was chosen here, and reads what changed elsewhere, such as the role. */
  refresh(): Promise<void> {
    this.exchanging = this.exchanging
      .then(() => this.exchange())
      .catch((error: unknown) => {
        if (!(error instanceof CallFailure)) showSaveFailure(error);
      });
    return this.exchanging;
  }

  stop(): void {
    this.stopped = true;
  }

  private async exchange(): Promise<void> {
    if (this.stopped || !appStore.getState().sync.online) return;
    const sent = this.account.unsent;
    const user = await (Object.keys(sent).length
      ? this.api.call('updateMe', { body: sent })
      : this.api.call('me'));
    // A choice made during the call is still to be sent.
    const unsent = this.account.unsent === sent ? {} : this.account.unsent;
    await this.keep({ ...this.account, user, unsent });
  }

  private async keep(account: Account): Promise<void> {
    if (this.stopped || JSON.stringify(account) === JSON.stringify(this.account)) return;
    this.account = account;
    this.show();
    await writeNote('account', account);
  }

  private show(): void {
    const user = { ...this.account.user, ...this.account.unsent };
    appStore.dispatch(sessionChanged({ user }));
    applyPreferences(preferencesSchema.parse(user));
  }
}
