import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { SMALL_PHONE } from './device';

/** Runs in the page. Names the targets under 44 px and whatever pokes out of the window sideways. */
function layoutFaults(): string[] {
  const nameOf = (element: Element) =>
    (element.getAttribute('aria-label') ?? element.textContent ?? '').slice(0, 40);
  const shown = (selector: string) =>
    [...document.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden=true], [inert]'),
    );
  const scrollsSideways = (element: Element | null): boolean =>
    !!element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
  const roles = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'].map((role) => `[role=${role}]`);
  const targets = shown(`${roles.join()}, button, input:not([type=file]), textarea`);
  const texts = shown('[dir=auto]');
  return [
    ...targets
      .filter((element) => {
        const { width, height } = element.getBoundingClientRect();
        return width > 0 && Math.min(width, height) < 43.5;
      })
      .map((element) => `Under 44 px: ${nameOf(element)}`),
    ...[...targets, ...texts]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
      })
      .map((element) => `Out of the window: ${nameOf(element)}`),
  ];
}

/** The screen as it stands passes WCAG AA, has thumb-sized targets, and fits a 320 px phone too. */
export async function expectUsable(page: Page, { exclude = [] as string[] } = {}): Promise<void> {
  const axe = new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa']);
  for (const selector of exclude) axe.exclude(selector);
  const { violations } = await axe.analyze();
  expect(
    violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`)),
  ).toEqual([]);

  const viewport = page.viewportSize()!;
  await expect.poll(() => page.evaluate(layoutFaults)).toEqual([]);
  if (viewport.width > 600) return;
  await page.setViewportSize(SMALL_PHONE);
  await expect.poll(() => page.evaluate(layoutFaults)).toEqual([]);
  await page.setViewportSize(viewport);
}
