import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { buildMany, buildMetric, buildTerm } from '../../../test/builders/content';
import { renderApp } from '../../../test/renderApp';
import { listButtonLabels } from '../../../test/screenQueries';
import {
  advanceTime,
  pressButton,
  pressRadio,
  pressTab,
  typeSearchQuery,
} from '../../../test/userActions';
import { SECOND_MS } from '../../core/time';
import { LIGHT_PALETTE } from '../../ui/theme/palettes';

const content = {
  terms: [
    buildTerm({ term: 'Scope', definition: 'The extent of an audit.' }),
    buildTerm({ term: 'Audit', definition: 'A systematic examination.', domainId: 'D1' }),
    buildTerm({ term: 'Sample', definition: 'Part of a lot.', isPreview: false }),
  ],
  metrics: [buildMetric({ name: 'Yield', definition: 'Good units over all units.' })],
};

async function openReference(referenceContent = content) {
  await renderApp({ content: referenceContent });
  await pressTab('Reference');
}

/** A row is named "name, definition" or "name, domain · Premium, locked". */
function listEntryNames() {
  return listButtonLabels(/, /).map((label) => label.split(', ')[0]);
}

describe('without a query', () => {
  test('lists the glossary from A to Z', async () => {
    await openReference();

    expect(listEntryNames()).toEqual(['Audit', 'Sample', 'Scope']);
  });

  test('lists the models and metrics under their segment', async () => {
    await openReference();

    await pressRadio('Models & Metrics · 1');

    expect(listEntryNames()).toEqual(['Yield']);
  });

  test('lists only the entries of a domain when opened from Domain Detail', async () => {
    await renderApp({ content });
    await pressButton(/^Auditing Fundamentals, 25%/);

    await pressButton('Reference, 1 entry');

    expect(listEntryNames()).toEqual(['Audit']);
  });
});

describe('the letter index', () => {
  test('offers only the letters that have entries', async () => {
    await openReference();

    await pressButton('Jump to a letter');

    expect(listButtonLabels(/^[A-Z#]$/)).toEqual(['A', 'S']);
  });

  test('scrolls to a letter that was outside the viewport', async () => {
    await openReference({
      terms: [...buildMany(60, buildTerm), buildTerm({ term: 'Zero defects' })],
      metrics: [],
    });
    await pressButton('Jump to a letter');

    await pressButton('Z');
    await advanceTime(SECOND_MS);

    expect(listEntryNames()).toContain('Zero defects');
  });

  test('dismisses the keyboard, which would cover its sheet', async () => {
    await openReference();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressButton('Jump to a letter');

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

describe('a search', () => {
  test('has results after one character', async () => {
    await openReference();

    await typeSearchQuery('y');

    expect(listEntryNames()).toEqual(['Yield']);
  });

  test('ranks an exact name above a match in a definition', async () => {
    await openReference({
      terms: [
        buildTerm({ term: 'Audit plan', definition: 'States the scope.' }),
        buildTerm({ term: 'Scope' }),
      ],
      metrics: [],
    });

    await typeSearchQuery('scope');

    expect(listEntryNames()).toEqual(['Scope', 'Audit plan']);
  });

  test('shows the result count of each segment', async () => {
    await openReference();

    await typeSearchQuery('audit');

    expect(screen.getByRole('radio', { name: 'Glossary · 2' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Models & Metrics · 0' })).toBeOnTheScreen();
  });

  test('selects the other segment when only that one has results', async () => {
    await openReference();

    await typeSearchQuery('yield');

    expect(screen.getByRole('radio', { name: 'Models & Metrics · 1' })).toBeChecked();
  });

  test('returns to the selected segment when it is cleared', async () => {
    await openReference();
    await typeSearchQuery('yield');

    await pressButton('Clear search');

    expect(screen.getByRole('radio', { name: 'Glossary · 3' })).toBeChecked();
  });

  test('has an empty field after "Clear search"', async () => {
    await openReference();
    await typeSearchQuery('yield');

    await pressButton('Clear search');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });

  test('highlights the matched word', async () => {
    await openReference();

    await typeSearchQuery('extent');

    expect(screen.getByText('extent')).toHaveStyle({
      backgroundColor: LIGHT_PALETTE.warningContainer,
    });
  });

  test('lists a locked entry, which opens the Paywall', async () => {
    await openReference();
    await typeSearchQuery('sample');

    await pressButton('Sample, Process · Premium, locked');

    expect(screen.getByRole('button', { name: 'Unlock for $39.99' })).toBeOnTheScreen();
  });
});
