import { HEADS, LAYERS } from './checkpoint';
import type { Graph, Value } from './graph';
import type { StoredTensor } from './weights';

/** The layers that the image and text towers share. Each takes its weights from under `key`. */
export class Transformer {
  constructor(protected readonly graph: Graph) {}

  affine(x: Value, matrix: StoredTensor, bias: StoredTensor): Value {
    const { graph } = this;
    const product = graph.apply('MatMul', [x, graph.apply('Transpose', [graph.weight(matrix)])]);
    return graph.apply('Add', [product, graph.weight(bias)]);
  }

  linear(x: Value, key: string): Value {
    const { weights } = this.graph;
    return this.affine(x, weights.find(`${key}.weight`), weights.find(`${key}.bias`));
  }

  normalize(x: Value, key: string): Value {
    const { graph } = this;
    const inputs = [x, graph.weight(`${key}.weight`), graph.weight(`${key}.bias`)];
    return graph.apply('LayerNormalization', inputs, { epsilon: { float: 1e-6 } });
  }

  attend(query: Value, keys: Value, values: Value): Value {
    return this.graph.applyFused('MultiHeadAttention', [query, keys, values], { num_heads: HEADS });
  }

  /** `x` plus a two-layer perceptron of its normalised self. */
  feedForward(x: Value, normKey: string, key: string): Value {
    const hidden = this.graph.applyFused('FastGelu', [this.linear(this.normalize(x, normKey), `${key}.fc1`)]);
    return this.graph.apply('Add', [x, this.linear(hidden, `${key}.fc2`)]);
  }

  /** `x` plus what its normalised tokens draw from each other. */
  selfAttention(x: Value, normKey: string, key: string): Value {
    const tokens = this.normalize(x, normKey);
    const project = (role: string) => this.linear(tokens, `${key}.${role}_proj`);
    const mixed = this.attend(project('q'), project('k'), project('v'));
    return this.graph.apply('Add', [x, this.linear(mixed, `${key}.out_proj`)]);
  }

  /** Adds each token's position, then runs every layer of a tower. */
  encode(tokens: Value, tower: string): Value {
    const { graph } = this;
    let x = graph.apply('Add', [tokens, graph.weight(`${tower}.embeddings.position_embedding.weight`)]);
    for (let index = 0; index < LAYERS; index += 1) {
      const layer = `${tower}.encoder.layers.${index}`;
      x = this.selfAttention(x, `${layer}.layer_norm1`, `${layer}.self_attn`);
      x = this.feedForward(x, `${layer}.layer_norm2`, `${layer}.mlp`);
    }
    return x;
  }
}
