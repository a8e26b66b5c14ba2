import { File, FileMode } from 'expo-file-system';

/** Part of a file on a phone, without loading the rest. */
export function readRange(uri: string, { start, length }: { start: number; length: number }) {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}
