import path from 'node:path';
import { create, toBinary, type MessageInitShape } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType as AttributeType,
  ModelProtoSchema,
  TensorProto_DataLocation as DataLocation,
  TensorProto_DataType as DataType,
  type AttributeProtoSchema,
  type NodeProtoSchema,
  type TensorProtoSchema,
} from 'onnx-buf';
import type { StoredTensor, Weights } from './weights';

/** A value that flows through the graph. */
export type Value = string & { readonly brand: 'Value' };

type Attribute = number | number[] | { float: number };
export type Attributes = Record<string, Attribute>;

export const INPUT = 'input' as Value;
export const OUTPUT = 'output' as Value;
/** In the place of an optional input. */
export const OMITTED = '' as Value;

const FUSED_DOMAIN = 'com.microsoft';

function describeAttribute([name, value]: [string, Attribute]): MessageInitShape<
  typeof AttributeProtoSchema
> {
  if (typeof value === 'number') return { name, type: AttributeType.INT, i: BigInt(value) };
  if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value.map(BigInt) };
  return { name, type: AttributeType.FLOAT, f: value.float };
}

function describeValue(name: Value, elemType: DataType, shape?: number[]) {
  const dim = shape?.map((size) => ({ value: { case: 'dimValue' as const, value: BigInt(size) } }));
  return {
    name,
    type: { value: { case: 'tensorType' as const, value: { elemType, shape: dim && { dim } } } },
  };
}

/** An ONNX graph with one input and one output, whose weights stay in the checkpoint's own file. */
export class Graph {
  private readonly nodes: MessageInitShape<typeof NodeProtoSchema>[] = [];
  private readonly constants: MessageInitShape<typeof TensorProtoSchema>[] = [];

  constructor(
    readonly weights: Weights,
    readonly input: { type: DataType; shape: number[] },
  ) {}

  /** A standard ONNX operator. */
  apply(opType: string, inputs: Value[], attributes: Attributes = {}, domain = ''): Value {
    const output = `${opType}_${this.nodes.length}` as Value;
    const attribute = Object.entries(attributes).map(describeAttribute);
    this.nodes.push({ opType, domain, input: inputs, output: [output], attribute });
    return output;
  }

  /** One of ONNX Runtime's own fused operators. */
  applyFused(opType: string, inputs: Value[], attributes: Attributes = {}): Value {
    return this.apply(opType, inputs, attributes, FUSED_DOMAIN);
  }

  integers(values: number[]): Value {
    return this.constant([values.length], { dataType: DataType.INT64, int64Data: values.map(BigInt) });
  }

  floats(values: Float32Array<ArrayBuffer>, shape: number[]): Value {
    return this.constant(shape, { dataType: DataType.FLOAT, rawData: new Uint8Array(values.buffer) });
  }

  bytes(values: Int8Array<ArrayBuffer>, shape: number[]): Value {
    return this.constant(shape, { dataType: DataType.INT8, rawData: new Uint8Array(values.buffer) });
  }

  weight(tensor: string | StoredTensor): Value {
    const { shape, offset, bytes } = typeof tensor === 'string' ? this.weights.find(tensor) : tensor;
    return this.constant(shape, {
      dataType: DataType.FLOAT,
      dataLocation: DataLocation.EXTERNAL,
      externalData: [
        { key: 'location', value: path.basename(this.weights.file) },
        { key: 'offset', value: String(offset) },
        { key: 'length', value: String(bytes) },
      ],
    });
  }

  serialize(result: Value): Uint8Array {
    const model = create(ModelProtoSchema, {
      irVersion: 9n,
      opsetImport: [{ version: 20n }, { domain: FUSED_DOMAIN, version: 1n }],
      graph: {
        name: 'encoder',
        node: [...this.nodes, { opType: 'Identity', input: [result], output: [OUTPUT] }],
        initializer: this.constants,
        input: [describeValue(INPUT, this.input.type, this.input.shape)],
        output: [describeValue(OUTPUT, DataType.FLOAT)],
      },
    });
    return toBinary(ModelProtoSchema, model);
  }

  private constant(
    shape: number[],
    content: Omit<MessageInitShape<typeof TensorProtoSchema>, '$typeName'>,
  ): Value {
    const name = `constant_${this.constants.length}` as Value;
    this.constants.push({ ...content, name, dims: shape.map(BigInt) });
    return name;
  }
}
