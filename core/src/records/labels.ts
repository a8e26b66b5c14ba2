import type { Locale } from '../locale';
import type { InventoryType } from './inventory';
import type { Condition, LotStatus } from './lot';

type Labels<Key extends string> = Record<Key, Record<Locale, string>>;

export const CONDITION_LABELS: Labels<Condition> = {
  excellent: { en: 'Excellent', fr: 'Excellent état' },
  good: { en: 'Good', fr: 'Bon état' },
  fair: { en: 'Fair', fr: 'État moyen' },
  poor: { en: 'Poor', fr: 'Mauvais état' },
  restored: { en: 'Restored', fr: 'Restauré' },
};

export const STATUS_LABELS: Labels<LotStatus> = {
  draft: { en: 'Draft', fr: 'Brouillon' },
  ready: { en: 'Ready', fr: 'Prêt' },
  sold: { en: 'Sold', fr: 'Vendu' },
  withdrawn: { en: 'Withdrawn', fr: 'Retiré' },
};

export const INVENTORY_TYPE_LABELS: Labels<InventoryType> = {
  sale: { en: 'Sale', fr: 'Vente' },
  client: { en: 'Client', fr: 'Client' },
  location: { en: 'Location', fr: 'Lieu' },
};
