import { fold } from '@art-inventory/core';
import type { InventorySummary } from '@/database/queries/inventories';
import { addUp, type LotTotals } from '@/database/queries/totals';
import { groupBy } from '@/database/records';

export const GROUPINGS = ['none', 'client', 'sale'] as const;
export type Grouping = (typeof GROUPINGS)[number];

/** The inventories of one client or sale, the latest dated first. */
export interface History {
  key: string;
  /** Empty for the inventories that name none. */
  name: string;
  members: InventorySummary[];
  firstDay: string;
  lastDay: string;
  totals: LotTotals;
}

/** Every word must be in the name, client, sale reference or location. */
export function searchInventories(summaries: InventorySummary[], search: string): InventorySummary[] {
  const words = fold(search).split(' ');
  return summaries.filter(({ inventory: { name, clientName, saleRef, location } }) => {
    const text = fold([name, clientName, saleRef, location].join(' '));
    return words.every((word) => text.includes(word));
  });
}

/** Clients in alphabetical order, sales from the latest, and then the rest. */
export function historiesOf(summaries: InventorySummary[], by: 'client' | 'sale'): History[] {
  const nameOf = ({ inventory }: InventorySummary) =>
    (by === 'client' ? inventory.clientName : inventory.saleRef)?.trim() ?? '';
  const byDate = [...summaries].sort((a, b) => b.inventory.date.localeCompare(a.inventory.date));
  const histories = [...groupBy(byDate, (summary) => fold(nameOf(summary)))].map(([key, members]) => {
    const spellings = members.map(nameOf);
    return {
      key,
      name: spellings.find((name) => name !== name.toLowerCase()) ?? spellings[0] ?? '',
      members,
      firstDay: members.at(-1)?.inventory.date ?? '',
      lastDay: members[0]?.inventory.date ?? '',
      totals: addUp(members.flatMap(({ tallies }) => tallies)),
    };
  });
  const named = histories.filter(({ key }) => key);
  if (by === 'client') named.sort((a, b) => (a.key < b.key ? -1 : 1));
  return [...named, ...histories.filter(({ key }) => !key)];
}
