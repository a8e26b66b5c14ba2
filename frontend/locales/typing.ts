import type { TypingCause } from '@art-inventory/core';
import { bilingual } from './bilingual';

/** Why a typed number was not read: `t(`typing.${cause}`)`. */
export const typing = bilingual<Record<TypingCause, string>>({
  en: {
    not_a_number: 'Enter one number, such as 12.5',
    ambiguous: 'Thousands or decimals? Write 1250 or 1.25',
    negative: 'Must be 0 or more',
    too_large: 'This number is too large',
    too_precise: 'Too many decimals',
    other_currency: 'This sign is not the chosen currency',
    not_a_count: 'Enter a whole number, from 1',
  },
  fr: {
    not_a_number: 'Saisissez un seul nombre, par exemple 12,5',
    ambiguous: 'Milliers ou décimales ? Écrivez 1250 ou 1,25',
    negative: 'Doit être positif ou nul',
    too_large: 'Ce nombre est trop grand',
    too_precise: 'Trop de décimales',
    other_currency: 'Ce symbole n’est pas celui de la devise choisie',
    not_a_count: 'Saisissez un nombre entier, à partir de 1',
  },
});
