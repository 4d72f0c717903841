import { metresAlong, metresBetween } from './earth';
import { shownMetres, storedDraft } from './home';
import { expect } from './test';

/** The stored vertices are these places, and the screen shows their length. */
export async function expectRoute(page, places, withinM = 0.3) {
  await expect(page.getByTestId('point-count')).toHaveText(
    new RegExp(`^${places.length} point`),
  );
  await expect(async () => {
    const { points } = await storedDraft(page);
    expect(points).toHaveLength(places.length);
    const misses = points.map((point, i) => metresBetween(point, places[i]));
    expect(Math.max(0, ...misses)).toBeLessThan(withinM);
    if (places.length < 2) return;
    const lengthM = metresAlong(places);
    const roundingM = lengthM < 1000 ? 0.5 : 5.5;
    expect(Math.abs((await shownMetres(page)) - lengthM)).toBeLessThan(
      roundingM + withinM * 2,
    );
  }).toPass();
}

/** The colour that the screen shows at a position, as [r, g, b]. */
export async function colourAt(page, { x, y }) {
  const png = await page.screenshot({
    clip: { x: Math.round(x), y: Math.round(y), width: 1, height: 1 },
  });
  return page.evaluate(
    async (bytes) => {
      const canvas = new OffscreenCanvas(1, 1).getContext('2d');
      canvas.drawImage(
        await createImageBitmap(new Blob([new Uint8Array(bytes)])),
        0,
        0,
      );
      return [...canvas.getImageData(0, 0, 1, 1).data.slice(0, 3)];
    },
    [...png],
  );
}

export async function expectColour(page, at, hex) {
  const wanted = hex.match(/\w\w/g).map((part) => parseInt(part, 16));
  const miss = async () =>
    Math.max(
      ...(await colourAt(page, at)).map((part, i) =>
        Math.abs(part - wanted[i]),
      ),
    );
  await expect
    .poll(miss, { message: `${hex} at ${at.x}, ${at.y}` })
    .toBeLessThan(24);
}
