import { SAMPLE_FIGURES } from '../../../../test/sampleFigures';
import type { Figure } from '../types';
import { describeFigure } from './describeFigure';

test('starts with the description and the axes', () => {
  expect(describeFigure(SAMPLE_FIGURES.histogram).slice(0, 3)).toEqual([
    'A histogram of fill weights.',
    'Horizontal axis: Fill weight (g).',
    'Vertical axis: Bottles.',
  ]);
});

test.each<[Figure['type'], string]>([
  ['controlChart', 'LCL 9.55; CL 10.00; UCL 10.45. Points: #1 is 10.10; #2 is 9.90;'],
  ['runChart', 'Capacity 15. Opened: Jan is 12; Feb is 14;'],
  ['paretoChart', 'Other, 4. Cumulative line: 50%; 75%; 90%; 95%; 100%.'],
  ['barChart', 'Bars: Purchasing, 92%; Assembly, 61%; Shipping, 78%.'],
  ['histogram', 'LSL 492; USL 504. Counts: 2 from 494 to 496; 7 from 496 to 498;'],
  ['scatterDiagram', 'Points (horizontal, vertical): (2, 9); (4, 8);'],
  ['distribution', 'LSL 9.5; USL 10.5. Normal curve: mean 10.1, standard deviation 0.1.'],
  ['ocCurve', 'n = 50, c = 0: 100% at 0%; 61% at 1%; 36% at 2%;'],
  ['fishbone', 'Effect: Mislabeled cartons. People: New operators; No handover.'],
  ['processFlow', 'Step 2, decision: Lot conforms? No: Quarantine the lot. Yes: next step.'],
  ['cycle', 'Step 4, Act: Adopt or adjust. The last step leads back to step 1.'],
  ['matrix', 'Row Likely, column Major: Sterilizer, high.'],
])('lists the data of a %s', (type, expectedText) => {
  expect(describeFigure(SAMPLE_FIGURES[type]).join(' ')).toContain(expectedText);
});

test('says which element is highlighted', () => {
  const paragraphs = describeFigure({ ...SAMPLE_FIGURES.barChart, highlightedIndexes: [1] });

  expect(paragraphs).toContain(
    'Bars: Purchasing, 92%; Assembly, 61% (highlighted); Shipping, 78%.',
  );
});

test('reads an OC curve at a marker between its ticks', () => {
  const figure = {
    ...SAMPLE_FIGURES.ocCurve,
    plans: [{ sampleSize: 50, acceptanceNumber: 0 }],
    markers: [{ label: 'LTPD', value: 4.5 }],
  };

  expect(describeFigure(figure).join(' ')).toContain('10% at 4.5%');
});
