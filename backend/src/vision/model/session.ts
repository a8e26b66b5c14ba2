import os from 'node:os';
import path from 'node:path';
import { INPUT, OUTPUT, type Graph, type Value } from './graph';

export type Session = (input: Float32Array | BigInt64Array) => Promise<Float32Array>;

/** More threads than this gain little on one picture. */
const MOST_THREADS = 4;

export async function loadRuntime() {
  // Read as the library loads; without it, ONNX Runtime reports to Microsoft.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  try {
    return await import('onnxruntime-node');
  } catch (error) {
    const reason = (error as Error).message.split('\n')[0];
    throw new Error(`ONNX Runtime does not load on ${process.platform} ${process.arch}: ${reason}`);
  }
}

/** Runs `graph` as far as `result`, scaled to length 1. */
export async function openSession(graph: Graph, result: Value, threads?: number): Promise<Session> {
  const { InferenceSession, Tensor } = await loadRuntime();
  const unitVector = graph.apply('LpNormalization', [result], { axis: -1 });
  const session = await InferenceSession.create(graph.serialize(unitVector), {
    // The library's own default ignores the cores that this process is allowed.
    intraOpNumThreads: threads ?? Math.min(MOST_THREADS, os.availableParallelism()),
    extra: {
      session: {
        model_external_initializers_file_folder_path: path.dirname(graph.weights.file),
        // Spinning threads take the cores from the server and from photo decoding.
        intra_op: { allow_spinning: '0' },
      },
    },
  });
  const { shape } = graph.input;
  return async (input) => {
    const tensor = new Tensor(input instanceof Float32Array ? 'float32' : 'int64', input, shape);
    const outputs = await session.run({ [INPUT]: tensor });
    return outputs[OUTPUT]?.data as Float32Array;
  };
}
