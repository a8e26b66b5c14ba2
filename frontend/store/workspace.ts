import type { PhotoShelf } from '@/platform/photoShelf.types';
import type { Workspace } from '@/sync/workspace';

export type SignedInWorkspace = Workspace<PhotoShelf>;
