import { z } from 'zod';
import type { Locale } from '../locale';

export const CATEGORY_LABELS = {
  painting: { en: 'Paintings', fr: 'Tableaux' },
  drawing: { en: 'Drawings', fr: 'Dessins' },
  print: { en: 'Prints', fr: 'Estampes' },
  photograph: { en: 'Photographs', fr: 'Photographies' },
  sculpture: { en: 'Sculpture', fr: 'Sculptures' },
  furniture: { en: 'Furniture', fr: 'Mobilier' },
  ceramics: { en: 'Ceramics', fr: 'Céramiques' },
  glass: { en: 'Glass', fr: 'Verrerie' },
  silver: { en: 'Silver and plate', fr: 'Orfèvrerie' },
  jewellery: { en: 'Jewellery', fr: 'Bijoux' },
  clocks: { en: 'Clocks and watches', fr: 'Horlogerie' },
  books: { en: 'Books and manuscripts', fr: 'Livres et manuscrits' },
  textiles: { en: 'Rugs and textiles', fr: 'Tapis et textiles' },
  lighting: { en: 'Lighting', fr: 'Luminaires' },
  mirrors: { en: 'Mirrors', fr: 'Miroirs' },
  arms: { en: 'Arms and militaria', fr: 'Armes et militaria' },
  coins: { en: 'Coins and medals', fr: 'Monnaies et médailles' },
  instruments: { en: 'Musical instruments', fr: 'Instruments de musique' },
  other: { en: 'Other', fr: 'Divers' },
} as const satisfies Record<string, Record<Locale, string>>;

export type Category = keyof typeof CATEGORY_LABELS;
export const CATEGORIES = Object.keys(CATEGORY_LABELS) as [Category, ...Category[]];
export const categorySchema = z.enum(CATEGORIES);
