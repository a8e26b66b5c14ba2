/** The inventory that tests start from. */
export const ESTATE_A = {
  name: 'Estate A',
  type: 'client',
  clientName: null,
  saleRef: null,
  location: null,
  date: '2026-03-12',
  notes: '',
} as const;
