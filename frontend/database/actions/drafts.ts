import { DRAFTED_FIELDS, type Draft, type DraftedField, type Lot, type Reading } from '@art-inventory/core';
import { applyEdits } from '../edits';
import { readRecord, readRecords } from '../records';
import { readSetting } from '../settings';
import { EACH, insertRows, type Tx } from '../tx';

type DraftedValues = Partial<Pick<Lot, DraftedField>>;

export interface DraftJob {
  seq: number;
  lotId: string;
  /** The values that a person agreed to lose. One changed since then stays. */
  replaces: DraftedValues;
}

function valuesOf(source: Pick<Lot, DraftedField>, fields: readonly DraftedField[]): DraftedValues {
  return Object.fromEntries(fields.map((field) => [field, source[field]]));
}

/** The drafted fields that hold a person's value, so that Regenerate must ask first. */
export function personsFields(lot: Lot): DraftedField[] {
  return DRAFTED_FIELDS.filter((field) => lot.stamps[field] && !lot.aiFields.includes(field));
}

/** A new job takes the place of the lot's earlier one, whose answer is then discarded. */
export async function queueDrafts(tx: Tx, jobs: Omit<DraftJob, 'seq'>[]): Promise<void> {
  if (jobs.length === 0) return;
  await tx.run(
    `DELETE FROM draft_jobs WHERE lot_id IN ${EACH}`,
    JSON.stringify(jobs.map(({ lotId }) => lotId)),
  );
  await insertRows(
    tx,
    'draft_jobs (lot_id, replaces)',
    jobs.map(({ lotId, replaces }) => [lotId, JSON.stringify(replaces)]),
  );
}

/** Retry, or with `replace` a confirmed Regenerate. */
export async function requestDrafts(tx: Tx, lotIds: string[], { replace = false } = {}): Promise<void> {
  const lots = (await readRecords(tx, 'lot', lotIds)).sort((a, b) => a.lotNumber - b.lotNumber);
  await queueDrafts(
    tx,
    lots.map((lot) => ({ lotId: lot.id, replaces: replace ? valuesOf(lot, DRAFTED_FIELDS) : {} })),
  );
  await applyEdits(
    tx,
    lots.map(({ id }) => ({ kind: 'lot', recordId: id, fields: { aiState: 'pending' } })),
  );
}

/** Ends a job with its draft, or as failed. Returns false if it had been replaced meanwhile. */
export async function settleDraft(tx: Tx, job: DraftJob, draft: Draft | null): Promise<boolean> {
  const ended = await tx.all('DELETE FROM draft_jobs WHERE seq = ? RETURNING seq', job.seq);
  const lot = await readRecord(tx, 'lot', job.lotId);
  if (ended.length === 0 || !lot) return false;
  const edit = { kind: 'lot', recordId: lot.id } as const;
  if (!draft) {
    await applyEdits(tx, [{ ...edit, fields: { aiState: 'failed' } }]);
    return true;
  }
  const typing = (await readSetting(tx, `typing:${lot.id}`)) ?? {};
  const open = DRAFTED_FIELDS.filter((field) => !(field in typing));
  const persons = personsFields(lot);
  const filled = open.filter((field) => !persons.includes(field));
  const replaced = open.filter((field) => persons.includes(field) && job.replaces[field] === lot[field]);
  const toReview = filled.length + replaced.length > 0 || lot.toReview;
  await applyEdits(tx, [
    { ...edit, source: 'redraft', fields: valuesOf(draft, replaced) },
    {
      ...edit,
      source: 'draft',
      fields: { ...valuesOf(draft, filled), aiState: 'done', alternatives: draft.alternatives, toReview },
    },
  ]);
  return true;
}

/** Swaps in another reading. The one that it replaces becomes an alternative, so that one tap goes back. */
export async function chooseAlternative(tx: Tx, lotId: string, chosen: Reading): Promise<void> {
  const lot = await readRecord(tx, 'lot', lotId);
  if (!lot) return;
  const { title, description, category } = lot;
  const replaced = title && category ? [{ title, description, category }] : [];
  const alternatives = lot.alternatives.flatMap((other) =>
    other.title === chosen.title ? replaced : [other],
  );
  await applyEdits(tx, [
    {
      kind: 'lot',
      recordId: lotId,
      source: 'redraft',
      fields: { ...valuesOf(chosen, DRAFTED_FIELDS), alternatives },
    },
  ]);
}
