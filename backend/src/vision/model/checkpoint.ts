/** Google's SigLIP 2 base (Apache-2.0), at a fixed revision. */
export const CHECKPOINT_URL =
  'https://huggingface.co/google/siglip2-base-patch16-224/resolve/75de2d55ec2d0b4efc50b3e9ad70dba96a7b2fa2';

export const WIDTH = 768;
export const LAYERS = 12;
export const HEADS = 12;
export const PATCH_SIDE = 16;
export const PHRASE_TOKENS = 64;

/** `end` is excluded. */
export interface ByteRange {
  start: number;
  end: number;
}

/** A file of the model folder: some ranges of a published file, end to end. */
export interface ModelFile {
  name: string;
  source: string;
  ranges: ByteRange[];
  sha256: string;
}

const whole = (name: string, bytes: number, sha256: string): ModelFile => ({
  name,
  source: name,
  ranges: [{ start: 0, end: bytes }],
  sha256,
});

export const WHOLE_CHECKPOINT = whole(
  'model.safetensors',
  1_500_800_904,
  '612923381c76ec5a9bed335d1c48827e3f2e506ac31b044b63b2031fadee6a0b',
);

/** The index of tensors, then the image tower: a quarter of the checkpoint, and all that drafting needs. */
export const IMAGE_HALF: ModelFile = {
  name: 'image-half.bin',
  source: WHOLE_CHECKPOINT.name,
  ranges: [
    { start: 0, end: 49_024 },
    { start: 1_129_264_008, end: 1_500_800_904 },
  ],
  sha256: '6fe38e4e77df5f63da0f0ab0b38bacd10f13122921b8c28c7d2926ad9701c3d9',
};

export const TOKENIZER = whole(
  'tokenizer.json',
  34_363_039,
  'cb9140fae3ac5122c972d37adf83e1248471a38147ad76f8215c8872c6fd8322',
);

export const TOKENIZER_SETTINGS = whole(
  'tokenizer_config.json',
  47_164,
  '14afe629fe4959b9e0d51e1852b8d9f7ad074f90a1a7125a4fcdd17f06e78fc8',
);

export const bytesIn = (ranges: ByteRange[]) => ranges.reduce((sum, { start, end }) => sum + end - start, 0);
