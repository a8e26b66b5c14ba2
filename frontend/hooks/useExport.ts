import type { ExportFormat } from '@art-inventory/core';
import { useEffect, useRef, useState } from 'react';
import { saveLeftoverTyping } from '@/database/actions/typing';
import type { Pending } from '@/database/queries/pending';
import { exportOnDevice } from '@/exports/devicePdf';
import type { Errand, ExportStage, FinishedExport } from '@/exports/errand';
import { exportOnServer, sendPending } from '@/exports/serverExport';
import { handover } from '@/platform/handover';
import { useAppState } from './useAppState';
import { usePreferences } from './usePreferences';
import { useWorkspace } from './useWorkspace';

/** One of the server's formats, or the PDF that the device makes. */
export type ExportKind = ExportFormat | 'device';

export interface ExportChoices {
  includePhotos: boolean;
  includeReserves: boolean;
}

export type ExportRun = { kind: ExportKind } & (
  | { phase: 'working'; stage: ExportStage }
  | { phase: 'unsent'; pending: Pending }
  | { phase: 'failed'; error: unknown }
  | { phase: 'done'; file: FinishedExport }
);

/** Runs one export at a time, and drops it when its screen goes. */
export function useExport(inventoryId: string, choices: ExportChoices) {
  const workspace = useWorkspace();
  const { locale, defaultUnit: unit } = usePreferences();
  const organisation = useAppState((state) => state.session.user?.orgName ?? '');
  const [run, setRun] = useState<ExportRun>();
  const current = useRef<AbortController>(undefined);
  const offering = useRef(false);
  useEffect(() => () => current.current?.abort(), []);

  async function make(kind: ExportKind, withoutUnsent: boolean, errand: Errand): Promise<ExportRun> {
    const asked = { inventoryId, locale, unit, ...choices };
    // On a desk the editor is open beside the list, with what was just typed.
    await workspace.store.write(saveLeftoverTyping);
    if (kind === 'device') {
      return {
        kind,
        phase: 'done',
        file: await exportOnDevice(workspace, { ...asked, organisation }, errand),
      };
    }
    const request = { ...asked, format: kind, includePhotos: kind !== 'pdf' || choices.includePhotos };
    if (!withoutUnsent) {
      const pending = await sendPending(workspace, request);
      if (pending.records + pending.photos > 0) return { kind, phase: 'unsent', pending };
    }
    return { kind, phase: 'done', file: await exportOnServer(workspace.api, request, errand) };
  }

  /** Android refuses a second share sheet while one is open. */
  async function offer(done: ExportRun | undefined): Promise<void> {
    if (done?.phase !== 'done' || offering.current) return;
    offering.current = true;
    await done.file.offer().catch((error: unknown) => setRun({ kind: done.kind, phase: 'failed', error }));
    offering.current = false;
  }

  async function start(kind: ExportKind, { withoutUnsent = false } = {}): Promise<void> {
    current.current?.abort();
    const { signal } = (current.current = new AbortController());
    const onStage = (stage: ExportStage) => {
      if (!signal.aborted) setRun({ kind, phase: 'working', stage });
    };
    onStage(kind === 'device' ? { step: 'preparing', share: 0 } : { step: 'sending' });
    const outcome = await make(kind, withoutUnsent, { handover, signal, onStage }).catch(
      (error: unknown): ExportRun => ({ kind, phase: 'failed', error }),
    );
    if (signal.aborted) return;
    setRun(outcome);
    // A sync finds out whether the server is gone, and the sheet then offers the device's PDF.
    if (outcome.phase === 'failed') void workspace.sync.retry();
    await offer(outcome);
  }

  function cancel(): void {
    current.current?.abort();
    setRun(undefined);
  }

  return { run, start, cancel, offerAgain: () => offer(run) };
}
