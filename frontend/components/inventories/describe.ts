import {
  formatEstimate,
  INVENTORY_TYPE_LABELS,
  type Inventory,
  type Locale,
  type Totals,
} from '@art-inventory/core';

export const dotted = (...parts: (string | null | false | undefined)[]) => parts.filter(Boolean).join(' · ');

/** One range for each currency. */
export function formatAmounts({ amounts }: Totals, locale: Locale): string[] {
  return amounts.map(({ currency, low, high }) =>
    formatEstimate({ currency, estimateLow: low, estimateHigh: high }, locale),
  );
}

/** The type, then what the inventory is tied to, its own kind of tie first: Sale, 2025-14, Dupont. */
export function tiesOf({ type, clientName, saleRef, location }: Inventory, locale: Locale): string[] {
  const { [type]: own, ...others } = { client: clientName, sale: saleRef, location };
  return [INVENTORY_TYPE_LABELS[type][locale], own, ...Object.values<string | null>(others)].filter(
    (tie) => tie !== null,
  );
}
