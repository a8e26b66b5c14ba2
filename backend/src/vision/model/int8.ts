/**
 * A few channels of this model hold values far larger than the rest, which leaves the others almost
 * no steps of an 8-bit scale. Rotating both sides of a product by the same Hadamard matrix keeps the
 * product and spreads those values over a whole block. It needs no sample photos.
 */
export const ROTATION_BLOCK = 32;

/** Seven bits: AVX2 adds pairs of byte products in 16 bits, and 2 × 255 × 63 is still within them. */
const LARGEST_STEP = 63;

export interface Int8Matrix {
  /** Transposed: one row for each input. */
  steps: Int8Array<ArrayBuffer>;
  /** The size of a step, for each output. */
  scales: Float32Array<ArrayBuffer>;
}

/** The fast Walsh-Hadamard transform of each block, in place. */
function rotate<Values extends Float32Array>(values: Values): Values {
  for (let span = 1; span < ROTATION_BLOCK; span *= 2) {
    for (let start = 0; start < values.length; start += 2 * span) {
      for (let index = start; index < start + span; index += 1) {
        const a = values[index]!;
        const b = values[index + span]!;
        values[index] = (a + b) * Math.SQRT1_2;
        values[index + span] = (a - b) * Math.SQRT1_2;
      }
    }
  }
  return values;
}

export function rotationMatrix(): Float32Array<ArrayBuffer> {
  const identity = new Float32Array(ROTATION_BLOCK ** 2);
  for (let index = 0; index < ROTATION_BLOCK; index += 1) identity[index * (ROTATION_BLOCK + 1)] = 1;
  return rotate(identity);
}

/** Rotates `matrix`, which has one row for each output, in place, and rounds it. */
export function toInt8(matrix: Float32Array, outputs: number): Int8Matrix {
  const inputs = matrix.length / outputs;
  const steps = new Int8Array(matrix.length);
  const scales = new Float32Array(outputs);
  for (let output = 0; output < outputs; output += 1) {
    const row = rotate(matrix.subarray(output * inputs, (output + 1) * inputs));
    let largest = Number.EPSILON;
    for (let input = 0; input < inputs; input += 1) largest = Math.max(largest, Math.abs(row[input]!));
    const stepsAUnit = LARGEST_STEP / largest;
    for (let input = 0; input < inputs; input += 1) {
      steps[input * outputs + output] = Math.floor(row[input]! * stepsAUnit + 0.5);
    }
    scales[output] = 1 / stepsAUnit;
  }
  return { steps, scales };
}
