import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** A browser has no system text size, so the style sheets' sizes are doubled. Tab labels do not scale. */
export function doubleTextSize(page: Page) {
  return page.evaluate(() => {
    for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
      for (const property of ['fontSize', 'lineHeight']) {
        if (rule.style?.[property].endsWith('px'))
          rule.style[property] = `${2 * parseFloat(rule.style[property])}px`;
      }
    }
    document.head.insertAdjacentHTML(
      'beforeend',
      '<style>[role="tab"] div { font-size: 10px }</style>',
    );
  });
}

export async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter((violation) => ['serious', 'critical'].includes(violation.impact))
    .map((violation) => `${violation.id}: ${violation.nodes[0].html.slice(0, 300)}`);
}

/** Text that passes the screen's side edges, outside of views that scroll sideways. */
export function listOverflowingText(page: Page) {
  return page.evaluate(() => {
    const hasHorizontalScroll = (element) =>
      element &&
      (getComputedStyle(element).overflowX === 'auto' ||
        hasHorizontalScroll(element.parentElement));
    return [...document.querySelectorAll('[dir="auto"]:not([aria-hidden="true"] *)')]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        return width > 0 && (left < -1 || right > innerWidth + 1) && !hasHorizontalScroll(element);
      })
      .map((element) => element.textContent);
  });
}
