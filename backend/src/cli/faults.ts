import { codeOf, describeFault } from '../config/log';

const FILE_FAULTS: Record<string, string | undefined> = {
  ENOENT: 'There is no such file',
  EISDIR: 'That is a folder, not a file',
  ENOTDIR: 'A part of this path is not a folder',
  EACCES: 'Permission was denied',
  EPERM: 'Permission was denied',
  EROFS: 'The disk is read-only',
  ENOSPC: 'The disk is full',
};

/** Node's file errors in everyday words, without the path. */
export const fileFault = (error: unknown) => FILE_FAULTS[codeOf(error) ?? ''];

export function plainly(error: unknown): string {
  const fault = fileFault(error);
  if (!fault) return describeFault(error);
  const { path } = error as NodeJS.ErrnoException;
  return path ? `${fault}: ${path}` : `${fault}.`;
}
