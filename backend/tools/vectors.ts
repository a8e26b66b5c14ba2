import fs from 'node:fs';
import type { TextEncoder } from '../src/vision/contract';
import { openTextEncoder } from '../src/vision/model/textEncoder';
import { allProbes } from '../src/vision/recognition/terms';
import { VECTOR_FILE } from '../src/vision/recognition/vectorFile';
import { readVocabulary } from '../src/vision/recognition/vocabulary';
import { updateVectors } from './updateVectors';

let encoder: Promise<TextEncoder> | undefined;
let encoded = 0;

/** Loads the model only if a phrase is new. */
const encode: TextEncoder = async (phrase) => {
  if (++encoded % 200 === 0) console.log(`${encoded} phrases so far`);
  return (await (encoder ??= openTextEncoder()))(phrase);
};

const probes = allProbes(readVocabulary());
const previous = fs.existsSync(VECTOR_FILE) ? fs.readFileSync(VECTOR_FILE) : Buffer.alloc(0);
fs.writeFileSync(VECTOR_FILE, await updateVectors(previous, probes, encode));
console.log(`${probes.length} vectors written, ${encoded} phrases encoded.`);
