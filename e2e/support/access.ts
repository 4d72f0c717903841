import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';

const axeSource = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

/** axe finds nothing serious, and every control is at least 44 points. */
export async function expectAccessible(page) {
  await page.evaluate(axeSource);
  const { violations } = await page.evaluate(() => window.axe.run());
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
    );
  expect(serious).toEqual([]);

  const small = await page.evaluate(() =>
    [
      ...document.querySelectorAll(
        'button, input, textarea, [role=button], [role=radio], [role=tab]',
      ),
    ]
      .filter((control) => {
        const { width, height } = control.getBoundingClientRect();
        return width > 0 && Math.min(width, height) < 43.5;
      })
      .map((control) => control.ariaLabel ?? control.textContent),
  );
  expect(small).toEqual([]);
}

/** Doubles all text, as a browser's or a phone's text size setting does. */
export function doubleText(page) {
  return page.addInitScript(() => {
    const grown = new WeakSet();
    new MutationObserver(() => {
      const texts = [
        ...document.querySelectorAll('[dir=auto], input, textarea'),
      ].filter((text) => !grown.has(text));
      const all = texts.flatMap((text) => [
        text,
        ...text.querySelectorAll('span'),
      ]);
      const sizes = all.map((text) => {
        const { fontSize, lineHeight } = getComputedStyle(text);
        return [parseFloat(fontSize), parseFloat(lineHeight)];
      });
      all.forEach((text, i) => {
        grown.add(text);
        text.style.setProperty('font-size', `${2 * sizes[i][0]}px`);
        text.style.setProperty('line-height', `${2 * sizes[i][1]}px`);
      });
    }).observe(document, { childList: true, subtree: true });
  });
}

/** No text is cut off by the window, or by a box that cannot be scrolled. */
export async function expectNothingClipped(page) {
  const clipped = () =>
    [...document.querySelectorAll('[dir=auto]')]
      .filter(
        (text) => text.textContent && !text.ariaLive && text.checkVisibility(),
      )
      // A memo's label lies on the ground, which runs off the screen.
      .filter((text) => !text.closest('[data-testid=memo-pin]'))
      .filter((text) => {
        const box = text.getBoundingClientRect();
        let scrolls = false;
        if (text.scrollWidth > text.clientWidth + 1) return true;
        for (
          let outer = text.parentElement;
          outer;
          outer = outer.parentElement
        ) {
          const { overflowX, overflowY } = getComputedStyle(outer);
          const edge = outer.getBoundingClientRect();
          scrolls ||= overflowY === 'auto' || overflowY === 'scroll';
          if (overflowX === 'visible' || edge.height === 0) continue;
          if (box.left < edge.left - 1 || box.right > edge.right + 1)
            return true;
          if (
            !scrolls &&
            (box.top < edge.top - 1 || box.bottom > edge.bottom + 1)
          )
            return true;
        }
        return false;
      })
      .map((text) => text.textContent);
  await expect.poll(() => page.evaluate(clipped)).toEqual([]);
}
