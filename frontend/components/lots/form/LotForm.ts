import {
  blankRecord,
  LENGTH_FIELDS,
  notationOf,
  readLotTyping,
  reserveExceedsLow,
  shownText,
  withoutFields,
  withText,
  type Category,
  type FormField,
  type LengthUnit,
  type Lot,
  type LotTyping,
  type Notation,
  type TypingOutcome,
  type WeightUnit,
} from '@art-inventory/core';
import { editLots } from '@/database/actions/lots';
import { keepTyping, saveTyping } from '@/database/actions/typing';
import { readRecord } from '@/database/records';
import { readSetting } from '@/database/settings';
import type { Tx } from '@/database/tx';
import type { useWrite } from '@/hooks/useWrite';

/** "1 2" is on its way to "1 250": a new problem shows only once the typing pauses. */
const PAUSE_MS = 900;
const WEIGHED_IN_GRAMS: (Category | null)[] = ['jewellery', 'silver', 'coins'];

/**
 * An open lot's touched fields, over its live record. Each keystroke goes to the database, and
 * each field subscribes to its own text, so that typing redraws one field.
 */
export class LotForm {
  lot: Lot;
  typing: LotTyping = {};
  problems: TypingOutcome['problems'] = {};
  reserveWarning = false;
  /** The field that last had the cursor. */
  active: FormField | null = null;
  readonly inputs = new Map<FormField, { focus(): void } | null>();
  private outcome: TypingOutcome = { values: {}, problems: {}, savable: {} };
  private weightUnit: WeightUnit | undefined;
  private restored = false;
  private keepQueued = false;
  private pause: ReturnType<typeof setTimeout> | undefined;
  private readonly listeners = new Set<() => void>();

  constructor(
    lotId: string,
    private readonly write: ReturnType<typeof useWrite>,
    private chosen: Omit<Notation, 'weightUnit'>,
  ) {
    this.lot = blankRecord('lot', { id: lotId, ownerId: '', createdAt: 0 });
  }

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** The lot as it would be with everything readable saved. */
  get edited(): Lot {
    return { ...this.lot, ...this.outcome.values };
  }

  get notation(): Notation {
    const { weightKg } = this.lot;
    const isLight = weightKg ? weightKg < 1 : WEIGHED_IN_GRAMS.includes(this.edited.category);
    return { ...this.chosen, weightUnit: this.weightUnit ?? (isLight ? 'g' : 'kg') };
  }

  textOf(field: FormField): string {
    return shownText(this.lot, this.typing, field, this.notation);
  }

  /** Runs inside the read of `lot`, so that an older record never follows a save. */
  async follow(tx: Tx, lot: Lot): Promise<void> {
    if (!this.restored) {
      const typing = (this.typing = (await readSetting(tx, `typing:${lot.id}`)) ?? {});
      // What was left unfinished comes back under the unit that it was typed in.
      const unit = LENGTH_FIELDS.map((field) => notationOf(typing, field)?.unit).find(Boolean);
      if (unit) this.chosen = { ...this.chosen, unit };
      this.weightUnit = notationOf(typing, 'weightKg')?.weightUnit ?? this.weightUnit;
      this.restored = true;
    }
    this.lot = lot;
    this.changed();
  }

  type(field: FormField, text: string): void {
    if (field === 'weightKg') this.weightUnit = this.notation.weightUnit;
    this.typing = withText(this.lot, this.typing, field, text, this.notation);
    clearTimeout(this.pause);
    this.pause = setTimeout(() => this.reveal(), PAUSE_MS);
    this.changed();
    this.keep();
  }

  discard(fields: readonly FormField[]): void {
    this.typing = withoutFields(this.typing, fields);
    this.changed();
    this.keep();
  }

  enter(field: FormField): void {
    this.active = field;
    this.changed();
  }

  setLocale(locale: Notation['locale']): void {
    this.chosen = { ...this.chosen, locale };
    this.changed();
  }

  /** Refused while a length is unreadable, as it could not be converted. */
  setUnit(unit: LengthUnit): void {
    if (!this.stopsAt(LENGTH_FIELDS)) this.chosen = { ...this.chosen, unit };
    this.changed();
  }

  setWeightUnit(unit: WeightUnit): void {
    if (!this.stopsAt(['weightKg'])) this.weightUnit = unit;
    this.changed();
  }

  /** The Save button: all or nothing, and the lot then counts as reviewed. */
  async approve(): Promise<boolean> {
    if (this.stopsAt(Object.keys(this.outcome.problems) as FormField[])) return false;
    return this.save((tx) => editLots(tx, [this.lot.id], { toReview: false }));
  }

  /** Saves what is valid and keeps the rest, then runs `more` in the same transaction. */
  async save(more?: (tx: Tx) => Promise<void>): Promise<boolean> {
    const written = await this.write(async (tx) => {
      const { typing } = this;
      const before = (await readRecord(tx, 'lot', this.lot.id)) ?? this.lot;
      const saved = await saveTyping(tx, before, typing);
      await more?.(tx);
      return { typing, saved, lot: (await readRecord(tx, 'lot', before.id)) ?? before };
    });
    if (!written.ok) return false;
    const { typing, saved, lot } = written.value;
    this.typing = withoutFields(
      this.typing,
      saved.filter((field) => this.typing[field] === typing[field]),
    );
    this.lot = lot;
    this.changed();
    return true;
  }

  /** Resolves to true if some typing could only be kept for next time. */
  async leave(): Promise<boolean> {
    this.reveal();
    if (Object.keys(this.typing).length > 0 && !(await this.save())) return false;
    this.restored = false;
    return Object.keys(this.typing).length > 0;
  }

  /** Puts the cursor in the first of `fields` that has a problem. */
  private stopsAt(fields: readonly FormField[]): boolean {
    const field = fields.find((name) => this.outcome.problems[name]);
    if (!field) return false;
    this.reveal();
    this.inputs.get(field)?.focus();
    return true;
  }

  private keep(): void {
    if (this.keepQueued) return;
    this.keepQueued = true;
    const work = (tx: Tx) => {
      this.keepQueued = false;
      return keepTyping(tx, this.lot.id, this.typing);
    };
    void this.write(work, { quiet: true }).then(({ ok }) => (this.keepQueued &&= ok));
  }

  private reveal(): void {
    clearTimeout(this.pause);
    this.pause = undefined;
    this.changed();
  }

  private changed(): void {
    this.outcome = readLotTyping(this.lot, this.typing);
    const paused = this.pause === undefined;
    const shown = Object.entries(this.outcome.problems).filter(([field]) => paused || field in this.problems);
    this.problems = Object.fromEntries(shown);
    this.reserveWarning = (paused || this.reserveWarning) && reserveExceedsLow(this.edited);
    for (const listener of [...this.listeners]) listener();
  }
}
