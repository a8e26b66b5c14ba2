import { TensorProto_DataType as DataType } from 'onnx-buf';
import { MODEL_SIDE, type ImageEncoder } from '../contract';
import { HEADS, IMAGE_HALF, PATCH_SIDE, WIDTH } from './checkpoint';
import { obtain, type ModelSource } from './folder';
import { Graph, INPUT, OMITTED, type Value } from './graph';
import { Int8Transformer } from './int8Transformer';
import { openSession } from './session';
import { Transformer } from './transformer';
import { readWeights, rowBlock } from './weights';

export interface EncoderOptions extends ModelSource {
  threads?: number;
}

interface ImageEncoderOptions extends EncoderOptions {
  /** fp32 is the model as published, against which int8 is measured. */
  precision?: 'int8' | 'fp32';
}

const TOWER = 'vision_model';
const AREA = MODEL_SIDE * MODEL_SIDE;

/** How far from the middle the whole view and the centre view reach, as a share of the side. */
const SPREADS = [Infinity, 0.11];

/** Added to the attention on each patch: a bell around the middle, as logits. */
function centreBias(spread: number): number[] {
  const side = MODEL_SIDE / PATCH_SIDE;
  const offsets = Array.from({ length: side }, (_, index) => (index + 0.5) / side - 0.5);
  return offsets.flatMap((y) => offsets.map((x) => -(x * x + y * y) / (2 * spread * spread)));
}

/** One token for each square patch of the picture. */
function patchTokens(graph: Graph): Value {
  const key = `${TOWER}.embeddings.patch_embedding`;
  const grid = graph.apply('Conv', [INPUT, graph.weight(`${key}.weight`), graph.weight(`${key}.bias`)], {
    strides: [PATCH_SIDE, PATCH_SIDE],
  });
  const columns = graph.apply('Reshape', [grid, graph.integers([1, WIDTH, -1])]);
  return graph.apply('Transpose', [columns], { perm: [0, 2, 1] });
}

/** A learnt probe attends to all the tokens and gathers them into one, once for each spread. */
function pool(graph: Graph, tokens: Value): Value {
  const layers = new Transformer(graph);
  const head = `${TOWER}.head`;
  // The query, key and value projections are stacked in one tensor.
  const stacked = (name: string, part: number) =>
    rowBlock(graph.weights.find(`${head}.attention.${name}`), part, 3);
  const project = (x: Value, part: number) =>
    layers.affine(x, stacked('in_proj_weight', part), stacked('in_proj_bias', part));

  const probe = project(graph.weight(`${head}.probe`), 0);
  const probes = graph.apply('Tile', [probe, graph.integers([1, SPREADS.length, 1])]);
  const bias = Float32Array.from(SPREADS.flatMap(centreBias));
  const biasShape = [1, 1, SPREADS.length, bias.length / SPREADS.length];
  const gathered = graph.applyFused(
    'MultiHeadAttention',
    [probes, project(tokens, 1), project(tokens, 2), OMITTED, OMITTED, graph.floats(bias, biasShape)],
    { num_heads: HEADS },
  );
  return layers.feedForward(
    layers.linear(gathered, `${head}.attention.out_proj`),
    `${head}.layernorm`,
    `${head}.mlp`,
  );
}

/** The model takes one plane per colour, from -1 to 1. */
function toPlanes(rgb: Uint8Array): Float32Array {
  if (rgb.length !== 3 * AREA) throw new RangeError(`Expected ${3 * AREA} bytes of RGB, not ${rgb.length}.`);
  const planes = new Float32Array(rgb.length);
  for (let channel = 0; channel < 3; channel += 1) {
    for (let pixel = 0; pixel < AREA; pixel += 1) {
      planes[channel * AREA + pixel] = (rgb[3 * pixel + channel] ?? 0) / 127.5 - 1;
    }
  }
  return planes;
}

/** Downloads the image half of the model first, if the folder lacks it. */
export async function openImageEncoder(options: ImageEncoderOptions = {}): Promise<ImageEncoder> {
  const weights = readWeights(await obtain(IMAGE_HALF, options));
  const graph = new Graph(weights, { type: DataType.FLOAT, shape: [1, 3, MODEL_SIDE, MODEL_SIDE] });
  const layers = options.precision === 'fp32' ? new Transformer(graph) : new Int8Transformer(graph);
  const tokens = layers.normalize(layers.encode(patchTokens(graph), TOWER), `${TOWER}.post_layernorm`);
  const run = await openSession(graph, pool(graph, tokens), options.threads);
  return async (rgb) => {
    const vectors = await run(toPlanes(rgb));
    return { whole: vectors.subarray(0, WIDTH), centre: vectors.subarray(WIDTH) };
  };
}
