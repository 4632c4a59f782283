import { screen } from '@testing-library/react-native';

import { renderWithTheme } from '../../../test/renderWithTheme';
import type { ExhibitBlock } from '../../core/content/types';
import { ExhibitView } from './ExhibitView';

async function renderBlock(block: ExhibitBlock) {
  await renderWithTheme(
    <ExhibitView
      exhibit={{ type: 'log', title: 'Cure log', shortTitle: 'Log', blocks: [block] }}
    />,
  );
}

test.each<ExhibitBlock>([
  { type: 'heading', text: 'Oven 2' },
  { type: 'paragraph', text: 'Oven 2' },
  { type: 'fields', fields: [{ label: 'Equipment', value: 'Oven 2' }] },
  { type: 'list', items: [{ marker: '4.1', text: 'Oven 2' }] },
  { type: 'table', columns: ['Equipment'], rows: [['Oven 2']] },
])('shows the text of a $type block', async (block) => {
  await renderBlock(block);

  expect(screen.getByText('Oven 2')).toBeOnTheScreen();
});

test('labels a table row with its column headings, and an empty cell as blank', async () => {
  await renderBlock({ type: 'table', columns: ['Lot', 'Released by'], rows: [['4473', '']] });

  expect(screen.getByRole('group', { name: 'Lot: 4473, Released by: blank' })).toBeOnTheScreen();
});
