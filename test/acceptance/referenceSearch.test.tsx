import { screen } from '@testing-library/react-native';

import { contentPack } from '../../content/contentPack';
import { FONT_FAMILIES } from '../../src/ui/theme/tokens';
import { renderApp } from '../renderApp';
import { listButtonLabels } from '../screenQueries';
import { pressButton, pressTab, typeSearchQuery } from '../userActions';

/** The name of a row has a comma after the name of its entry. No other button has a comma. */
const ENTRY_ROW_PATTERN = /, /;

async function searchReference(query: string) {
  await renderApp({ content: contentPack });
  await pressTab('Reference');
  await typeSearchQuery(query);
}

/** The list renders only its first rows, so the segment counts stand for the rest. */
function readResults() {
  return {
    segmentLabels: screen
      .getAllByText(/^(Glossary|Models & Metrics) · /)
      .map(({ children }) => children),
    rowLabels: listButtonLabels(ENTRY_ROW_PATTERN),
  };
}

describe('a search for "rpn" in the bundled content', () => {
  test('lists the risk priority number entry', async () => {
    await searchReference('rpn');

    expect(screen.getByRole('button', { name: /^Risk priority number,/ })).toBeOnTheScreen();
  });

  test('leads to the formula, in monospace', async () => {
    await searchReference('rpn');

    await pressButton(/^Risk priority number,/);

    expect(screen.getByText('RPN = S × O × D')).toHaveStyle({
      fontFamily: FONT_FAMILIES.monospace,
    });
  });

  test('leads to the variables', async () => {
    await searchReference('rpn');

    await pressButton(/^Risk priority number,/);

    expect(screen.getAllByText(/^(Severity|Occurrence|Detection)\b/)).toHaveLength(3);
  });
});

test('a search for "zzzq" shows "No matches"', async () => {
  await searchReference('zzzq');

  expect(screen.getByRole('heading', { name: 'No matches' })).toBeOnTheScreen();
});

test.each([
  ['auditor’s', "auditor's"],
  ['poka yoke', 'poka-yoke'],
  ['Paréto', 'pareto'],
  ['R&R', 'r&r'],
])('a search for "%s" has the results of "%s"', async (query, plainQuery) => {
  await searchReference(plainQuery);
  const expectedResults = readResults();

  await typeSearchQuery(query);

  expect(expectedResults.rowLabels).not.toHaveLength(0);
  expect(readResults()).toEqual(expectedResults);
});

test.each(['(', '\\', '[*'])('a search for "%s" does not throw', async (query) => {
  await searchReference(query);

  expect(screen.getByRole('searchbox')).toHaveDisplayValue(query);
});

test('an exact name is listed even when the selected segment has other results', async () => {
  await renderApp({ content: contentPack });
  await pressTab('Reference');

  await typeSearchQuery('standard deviation');

  expect(screen.getByRole('button', { name: /^Standard deviation,/ })).toBeOnTheScreen();
});
