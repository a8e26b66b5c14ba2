/** One area's texts in both languages. French must have the same keys as English. */
export function bilingual<Texts>(texts: { en: Texts; fr: NoInfer<Texts> }) {
  return texts;
}
