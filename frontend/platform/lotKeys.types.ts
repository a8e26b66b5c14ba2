export type LotKeys = Record<'previous' | 'next' | 'save', () => void>;
