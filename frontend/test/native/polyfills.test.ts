jest.mock('expo-crypto', () => ({ getRandomValues: jest.requireActual('node:crypto').randomFillSync }));

test('without plural rules or a random source, as on Hermes, French counts and ids still work', () => {
  delete Intl.PluralRules;
  Object.defineProperty(globalThis, 'crypto', { value: undefined, writable: true, configurable: true });

  jest.requireActual('@/platform/polyfills');

  const { i18n } = jest.requireActual('@/locales/i18n');
  expect([0, 2].map((count) => i18n.t('sync.photos', { count, lng: 'fr' }))).toEqual(['0 photo', '2 photos']);
  expect(new Set(crypto.getRandomValues(new Uint8Array(64))).size).toBeGreaterThan(1);
});
