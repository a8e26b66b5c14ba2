/* A plain file input: expo-image-picker's web side loads every picture before it answers, and one bad file fails them all. */
import type { PickedFile, Picker } from './pictures.types';
import type { Description } from './workers/picture.worker';
import { express } from './workers/pool';

export async function describeFiles(files: File[]): Promise<PickedFile[]> {
  if (files.length === 0) return [];
  const described = await express.call<Description[]>({ task: 'describe', files });
  return files.map((file, index) => ({ file, name: file.name, ...described[index] }));
}

function chooseFiles(): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*,.heic,.heif',
    multiple: true,
    hidden: true,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.click();
  });
}

export const picker: Picker = {
  pick: async () => describeFiles(await chooseFiles()),
  recover: async () => [],
  release: () => undefined,
};
