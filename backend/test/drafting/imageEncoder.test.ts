import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { MODEL_SIDE } from '../../src/vision/contract';
import { openImageEncoder } from '../../src/vision/model/imageEncoder';
import { ROTATION_BLOCK, rotationMatrix, toInt8 } from '../../src/vision/model/int8';
import { drawnVase } from '../../../e2e/support/pictures';
import { modelMissing } from './realModel';

const dot = (a, b) => a.reduce((sum, value, index) => sum + value * b[index], 0);

test('rotated seven-bit weights keep a product, and cannot overflow a pair of byte products', () => {
  const vector = fc.array(fc.integer({ min: -999, max: 999 }), {
    minLength: ROTATION_BLOCK,
    maxLength: ROTATION_BLOCK,
  });
  const rotation = rotationMatrix();
  const property = fc.property(vector, vector, (input, weights) => {
    const { steps, scales } = toInt8(Float32Array.from(weights), 1);
    const rotated = input.map((_, row) => dot(input, rotation.subarray(row * ROTATION_BLOCK)));
    const error = Math.abs(dot(rotated, steps) * scales[0] - dot(input, weights));
    expect(error).toBeLessThanOrEqual(0.02 * Math.hypot(...input) * Math.hypot(...weights));
    expect(2 * 255 * Math.max(...steps.map(Math.abs))).toBeLessThan(2 ** 15);
  });
  fc.assert(property, { seed: 1 });
});

test.skipIf(modelMissing)('on this processor, int8 gives the vector of the published model', async () => {
  const picture = sharp(await drawnVase()).resize(MODEL_SIDE, MODEL_SIDE, { fit: 'fill' });
  const [vase, negative] = [await picture.raw().toBuffer(), await picture.negate().raw().toBuffer()];
  const [int8, fp32] = [await openImageEncoder(), await openImageEncoder({ precision: 'fp32' })];
  const [exact, quick] = [await fp32(vase), await int8(vase)];
  expect(dot(exact.whole, exact.whole)).toBeCloseTo(1);
  expect(dot(quick.whole, exact.whole)).toBeGreaterThan(0.995);
  expect(dot(quick.centre, exact.centre)).toBeGreaterThan(0.99);
  expect(dot(exact.centre, exact.whole)).toBeLessThan(0.999);
  expect(dot((await int8(negative)).whole, exact.whole)).toBeLessThan(0.98);
});
