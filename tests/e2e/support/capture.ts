import { expect } from '@playwright/test';
import axe from 'axe-core';

const ANIMATION_DURATION_MS = 600;

const ALL_VARIANTS = [
  { colorScheme: 'light', width: 390, height: 844 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'light', width: 320, height: 640 },
];

/** SCREENSHOT_VARIANTS=light-390,dark-320 captures only those. */
const VARIANTS = ALL_VARIANTS.filter(
  ({ colorScheme, width }) => process.env.SCREENSHOT_VARIANTS?.includes(`${colorScheme}-${width}`) ?? true,
);

const ACCESSIBILITY_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa'],
  // These rules concern a web page and its keyboard focus, not a phone's screen.
  rules: {
    'scrollable-region-focusable': { enabled: false },
    'aria-hidden-focus': { enabled: false },
    'meta-viewport': { enabled: false },
    'document-title': { enabled: false },
  },
};

async function findAccessibilityViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (options) => window.axe.run('#root', options),
    ACCESSIBILITY_OPTIONS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
  );
}

/** A theme change reloads the map's style. A hidden map, or one whose style failed to load, draws nothing. */
async function waitForMapRedraw(page) {
  await page.waitForFunction(() => {
    const map = window.previewMap;
    if (!map?.style || !map.getContainer().checkVisibility()) return true;
    return map.getLayer('pin-symbol') && map.loaded() && !map.isMoving();
  });
}

/** Playwright scrolls a control into view even inside `overflow: hidden`, which a phone never scrolls. */
async function resetClippedScrollOffsets(page) {
  await page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (element.scrollTop > 0 && getComputedStyle(element).overflowY === 'hidden') element.scrollTop = 0;
    }
  });
}

async function applyVariant(page, { colorScheme, width, height }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await waitForMapRedraw(page);
  await resetClippedScrollOffsets(page);
}

/** Writes screenshots/<name>.<theme>-<width>.png for each variant, and checks accessibility in each theme. */
export async function capture(page, name) {
  for (const variant of VARIANTS) {
    const fileName = `${name}.${variant.colorScheme}-${variant.width}`;
    await applyVariant(page, variant);
    await page.screenshot({ path: `screenshots/${fileName}.png` });
    if (variant.width === 390) expect.soft(await findAccessibilityViolations(page), fileName).toEqual([]);
  }
  if (VARIANTS.length > 1) await applyVariant(page, VARIANTS[0]);
}

/** Captures the loading and error states of a screen, and returns to the screen before it. */
export async function captureLoadingAndError(page, name, route, parameters) {
  await page.evaluate(
    ([route, parameters]) => {
      window.findline.setDatabaseMode('stalled');
      window.findline.navigationRef.navigate(route, parameters);
    },
    [route, parameters],
  );
  await capture(page, `${name}-loading`);
  await page.evaluate(() => window.findline.setDatabaseMode('failing'));
  await capture(page, `${name}-error`);
  await page.evaluate(() => {
    window.findline.setDatabaseMode('normal');
    window.findline.navigationRef.goBack();
  });
}
