import fs from 'node:fs/promises';
import { Tokenizer } from '@huggingface/tokenizers';
import { TensorProto_DataType as DataType } from 'onnx-buf';
import type { TextEncoder } from '../contract';
import { PHRASE_TOKENS, TOKENIZER, TOKENIZER_SETTINGS, WHOLE_CHECKPOINT, type ModelFile } from './checkpoint';
import { obtain } from './folder';
import { Graph, INPUT } from './graph';
import type { EncoderOptions } from './imageEncoder';
import { openSession } from './session';
import { Transformer } from './transformer';
import { readWeights } from './weights';

const TOWER = 'text_model';

/** For the development tools alone: it needs the whole checkpoint, and the tokenizer is not shipped. */
export async function openTextEncoder(options: EncoderOptions = {}): Promise<TextEncoder> {
  const readJson = async (file: ModelFile) =>
    JSON.parse(await fs.readFile((await obtain(file, options)).path, 'utf8')) as object;
  const tokenizer = new Tokenizer(await readJson(TOKENIZER), await readJson(TOKENIZER_SETTINGS));

  const weights = readWeights(await obtain(WHOLE_CHECKPOINT, options));
  const graph = new Graph(weights, { type: DataType.INT64, shape: [1, PHRASE_TOKENS] });
  const layers = new Transformer(graph);
  const words = graph.apply('Gather', [graph.weight(`${TOWER}.embeddings.token_embedding.weight`), INPUT]);
  const tokens = layers.normalize(layers.encode(words, TOWER), `${TOWER}.final_layer_norm`);
  const last = graph.apply('Gather', [tokens, graph.integers([PHRASE_TOKENS - 1])], { axis: 1 });
  const run = await openSession(graph, layers.linear(last, `${TOWER}.head`), options.threads);

  return (phrase) => {
    // The model was trained on lower-case phrases, padded with zeros.
    const padded = new BigInt64Array(PHRASE_TOKENS);
    padded.set(tokenizer.encode(phrase.toLowerCase()).ids.slice(0, PHRASE_TOKENS).map(BigInt));
    return run(padded);
  };
}
