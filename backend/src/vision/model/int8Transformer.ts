import { OMITTED, type Value } from './graph';
import { ROTATION_BLOCK, rotationMatrix, toInt8 } from './int8';
import { Transformer } from './transformer';

/** The same layers with their large products done on bytes. */
export class Int8Transformer extends Transformer {
  private readonly rotation = this.graph.floats(rotationMatrix(), [ROTATION_BLOCK, ROTATION_BLOCK]);
  /** Queries, keys and values are made from the same tokens. */
  private readonly rotated = new Map<Value, Value>();

  override linear(x: Value, key: string): Value {
    // The first layer alone would cause two fifths of the rounding error.
    if (key.includes('.layers.0.')) return super.linear(x, key);

    const { graph } = this;
    const stored = graph.weights.find(`${key}.weight`);
    const [outputs = 0, inputs = 0] = stored.shape;
    const { steps, scales } = toInt8(graph.weights.read(stored), outputs);
    const matrix = [graph.bytes(steps, [inputs, outputs]), graph.floats(scales, [outputs])];
    const bias = graph.weight(`${key}.bias`);
    const tokens = this.rotate(x, inputs);
    if (!key.endsWith('fc2'))
      return graph.applyFused('DynamicQuantizeMatMul', [tokens, ...matrix, OMITTED, bias]);

    // Here a few tokens dwarf the rest, so each is brought to the same length and scaled back afterwards.
    const squares = graph.apply('ReduceSumSquare', [tokens, graph.integers([-1])]);
    const lengths = graph.apply('Sqrt', [
      graph.apply('Add', [squares, graph.floats(Float32Array.of(1e-12), [1])]),
    ]);
    const product = graph.applyFused('DynamicQuantizeMatMul', [
      graph.apply('Div', [tokens, lengths]),
      ...matrix,
    ]);
    return graph.apply('Add', [graph.apply('Mul', [product, lengths]), bias]);
  }

  private rotate(x: Value, width: number): Value {
    const known = this.rotated.get(x);
    if (known) return known;
    const { graph } = this;
    const blocks = graph.apply('Reshape', [x, graph.integers([-1, ROTATION_BLOCK])]);
    const turned = graph.apply('MatMul', [blocks, this.rotation]);
    const tokens = graph.apply('Reshape', [turned, graph.integers([1, -1, width])]);
    this.rotated.set(x, tokens);
    return tokens;
  }
}
