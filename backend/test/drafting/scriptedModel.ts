// Stands in for the model's process. The "photo" is a word that says what to do.
import { once } from 'node:events';
import { Refusal } from '@art-inventory/core';
import { serveDrafts } from '../../src/vision/runtime/serveDrafts';

await serveDrafts(async () => async ([photo], locale, signal) => {
  const word = Buffer.from(photo).toString().trim();
  if (word === 'crash') process.kill(process.pid, 'SIGKILL');
  if (word === 'hold') await once(signal, 'abort');
  if (word === 'blank') throw new Refusal('no_object', 'Nothing shows.');
  if (word === 'bug') throw new Error('A bug.');
  const description = JSON.stringify({
    locale,
    pid: process.pid,
    telemetryOff: process.env.ORT_DISABLE_TELEMETRY,
  });
  return { title: word, description, category: 'other', alternatives: [] };
});
