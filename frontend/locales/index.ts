export { common } from './common';
export { typing } from './typing';
export { inventories } from './inventories';
export { lotList } from './lotList';
export { lots } from './lots';
export { lotPhotos } from './lotPhotos';
