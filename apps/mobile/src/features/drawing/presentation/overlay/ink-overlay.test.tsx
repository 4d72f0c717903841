import { fireEvent, screen } from '@testing-library/react-native';
import Svg, { Path } from 'react-native-svg';
import { drag, openHome, PORTRAIT } from '@/boot/testing/phone';

const { width, height } = PORTRAIT.size;

/** The largest share of the screen that any one move of a stroke repaints. */
async function mostRepainted(corners) {
  await openHome();
  fireEvent.press(screen.getByTestId('tool-trace'));
  let before = [];
  let most = 0;
  await drag(corners, () => {
    const canvases = screen
      .getByTestId('map')
      .findAllByType(Svg)
      .map((svg) => ({ ...svg.props, d: svg.findByType(Path).props.d }));
    const area = canvases
      .filter(({ d }) => !before.includes(d))
      .reduce((sum, canvas) => sum + canvas.width * canvas.height, 0);
    most = Math.max(most, area / (width * height));
    before = canvases.map(({ d }) => d);
  });
  expect(most).toBeGreaterThan(0);
  return most;
}

const lap = Array.from({ length: 90 }, (_, i) => [
  195 + 170 * Math.cos(i / 15),
  330 + 200 * Math.sin(i / 15),
]);
const blocks = Array.from({ length: 12 }, (_, i) => [
  30 + 55 * Math.ceil(i / 2),
  120 + 80 * Math.floor(i / 2),
]);

test.each(Object.entries({ lap, blocks }))(
  'no move of a stroke repaints over a fifth of the screen: %s',
  async (_, corners) => {
    expect(await mostRepainted(corners)).toBeLessThan(0.2);
  },
);
