export * from './catalogue';
export * from './fileNames';
export * from './html';
export * from './listedLots';
export * from './paper';
export type { CatalogueOptions, Fact, Row } from './rows';
export { escapeMarkup } from './text';
