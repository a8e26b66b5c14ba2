// The child process that writes exports. It reads and stores files itself, so no byte of a photo
// passes through the server.
import { Readable } from 'node:stream';
import { Refusal, type Lot, type Photo } from '@art-inventory/core';
import { composeCatalogue, listLots, type ListedLot } from '@art-inventory/core/catalogue';
import { codeOf, describeFault } from '../config/log';
import { openFileStore } from '../storage';
import { exportKey, photoKey } from '../storage/keys';
import { writerFor } from '../writers';
import type { Commission, Instruction, Report } from './messages';
import { rehearse } from './rehearsal';

const report = (message: Report) => process.send?.(message);

async function write(commission: Commission, lots: ListedLot[]): Promise<void> {
  const { settings, orgId, exportId, format, options } = commission;
  if (!lots.some(({ photos }) => format !== 'zip' || photos.length > 0)) {
    throw new Refusal('nothing_to_export', 'There is nothing to put in this file.');
  }
  const files = openFileStore(settings);
  const step = Math.ceil(lots.length / 100);
  let written = 0;
  const content = (await writerFor(format))(composeCatalogue({ ...commission, lots }, options), {
    readPhoto: (photoId, size) => files.read(photoKey(orgId, photoId, size)),
    lotWritten() {
      if (++written % step === 0) report({ kind: 'progress', share: written / lots.length });
    },
  });
  await files.put(exportKey(orgId, exportId), Readable.from(content));
}

function failure(error: unknown): Report {
  const diskIsFull = ['ENOSPC', 'EDQUOT'].includes(codeOf(error) ?? '');
  const code = error instanceof Refusal ? error.code : diskIsFull ? 'storage_full' : 'internal';
  return { kind: 'failed', code, reason: describeFault(error) };
}

let commission: Commission;
let lots: ListedLot[] = [];

process.on('message', (instruction: Instruction) => {
  if (instruction.kind === 'rehearse') {
    void rehearse();
  } else if (instruction.kind === 'begin') {
    ({ commission } = instruction);
    lots = [];
    void writerFor(commission.format);
  } else if (instruction.kind === 'records') {
    // A lot may have moved to another inventory since the list of ids was read.
    const batch = (JSON.parse(instruction.lots) as Lot[]).filter(
      (lot) => lot.inventoryId === commission.inventoryId,
    );
    lots.push(
      ...listLots(batch, JSON.parse(instruction.photos) as Photo[], (photo) => photo.storagePath !== null),
    );
  } else {
    write(commission, lots.splice(0)).then(
      () => report({ kind: 'stored', bytesHeld: process.memoryUsage.rss() }),
      (error: unknown) => report(failure(error)),
    );
  }
});

process.on('disconnect', () => process.exit());
// The server may have died while this module was loading.
if (!process.connected) process.exit();
// Ctrl+C reaches every process of a terminal. The server decides when this one ends.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
