/** What the simulated phone holds. All of it outlasts a restart of the app. */
export const phone = {
  databases: new Map(),
  notes: new Map(),
  keychain: new Map(),
  keychainLocked: false,
  /** Makes every commit fail as SQLite does on a full disk. */
  diskFull: false,
  online: true,
  language: 'en',
  networkListeners: new Set<(state: object) => void>(),
};

export function resetPhone() {
  for (const database of phone.databases.values()) database.close();
  for (const holder of [phone.databases, phone.notes, phone.keychain, phone.networkListeners]) holder.clear();
  Object.assign(phone, { keychainLocked: false, diskFull: false, online: true, language: 'en' });
}
