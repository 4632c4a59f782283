import { screen, userEvent } from '@testing-library/react-native';

import { renderWithTheme } from '../../../test/renderWithTheme';
import { SAMPLE_FIGURES } from '../../../test/sampleFigures';
import { describeFigure } from '../../core/figures/text/describeFigure';
import type { Figure } from '../../core/figures/types';
import { FigureView } from './FigureView';

const BAR_CHART_DATA_TEXT = 'Bars: Purchasing, 92%; Assembly, 61%; Shipping, 78%.';

async function renderFigure(figure: Figure, { textScale = 1 } = {}): Promise<void> {
  await renderWithTheme(<FigureView figure={figure} tone="D5" />, textScale);
}

test.each(Object.values(SAMPLE_FIGURES))(
  'renders a $type as an image that is named by its text equivalent',
  async (figure) => {
    await renderFigure(figure);

    expect(screen.getByRole('img', { name: describeFigure(figure).join(' ') })).toBeOnTheScreen();
  },
);

test('names each sampling plan in the legend', async () => {
  await renderFigure(SAMPLE_FIGURES.ocCurve);

  expect(screen.getByText('n = 50, c = 0')).toBeOnTheScreen();
  expect(screen.getByText('n = 80, c = 2')).toBeOnTheScreen();
});

test('names the risk level of a matrix cell', async () => {
  await renderFigure(SAMPLE_FIGURES.matrix);

  expect(screen.getByText('High')).toBeOnTheScreen();
});

test('"Show as text" reveals the data', async () => {
  const user = userEvent.setup();
  await renderFigure(SAMPLE_FIGURES.barChart);

  await user.press(screen.getByRole('button', { name: 'Show as text', expanded: false }));

  expect(screen.getByText(BAR_CHART_DATA_TEXT)).toBeOnTheScreen();
});

test('"Hide text" removes the data', async () => {
  const user = userEvent.setup();
  await renderFigure(SAMPLE_FIGURES.barChart);
  await user.press(screen.getByRole('button', { name: 'Show as text' }));

  await user.press(screen.getByRole('button', { name: 'Hide text', expanded: true }));

  expect(screen.queryByText(BAR_CHART_DATA_TEXT)).not.toBeOnTheScreen();
});

test('a plot scrolls horizontally at the largest text size', async () => {
  await renderFigure(SAMPLE_FIGURES.controlChart, { textScale: 2.6 });

  expect(screen.getByText('Swipe for more')).toBeOnTheScreen();
});

test('a plot does not scroll at a moderately larger text size', async () => {
  await renderFigure(SAMPLE_FIGURES.controlChart, { textScale: 1.3 });

  expect(screen.queryByText('Swipe for more')).not.toBeOnTheScreen();
});

test('a fishbone keeps every category at the largest text size', async () => {
  await renderFigure(SAMPLE_FIGURES.fishbone, { textScale: 2.6 });

  expect(screen.getAllByText(/^(People|Machines|Methods|Materials)$/)).toHaveLength(4);
});

test('a decision shows its branch inline at the largest text size', async () => {
  await renderFigure(SAMPLE_FIGURES.processFlow, { textScale: 2.6 });

  expect(screen.getByText('No → Quarantine the lot')).toBeOnTheScreen();
});

test('a cycle says that it repeats at the largest text size', async () => {
  await renderFigure(SAMPLE_FIGURES.cycle, { textScale: 2.6 });

  expect(screen.getByText('Repeat')).toBeOnTheScreen();
});
