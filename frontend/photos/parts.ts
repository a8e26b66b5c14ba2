import type { Tray } from '@/database/queries/trays';
import type { LocalStore } from '@/database/store';
import type { PhotoShelf } from '@/platform/photoShelf.types';
import type { Darkroom, Picker } from '@/platform/pictures.types';

export type IntakeNotice =
  /** A null name is a shot's. */
  | { kind: 'unreadable'; names: (string | null)[] }
  | { kind: 'too_large'; names: string[] }
  /** The app was closed, or the disk filled, before these picked files had been copied. */
  | { kind: 'not_copied'; names: string[] }
  /** The decoder could not start; a browser fetches that for HEIC when it first needs it. */
  | { kind: 'postponed' }
  | { kind: 'over_cap'; count: number }
  /** Files picked while the system killed the app now wait in their tray. */
  | { kind: 'recovered'; tray: Tray; count: number }
  | { kind: 'device_error'; error: unknown };

/** What differs between a phone, a browser and a test. */
export interface IntakeDevice {
  darkroom: Darkroom;
  picker: Picker;
  onNotice(notice: IntakeNotice): void;
}

export interface IntakeParts extends IntakeDevice {
  store: LocalStore;
  shelf: PhotoShelf;
}
