import { screen } from '@testing-library/react-native';

import { buildMetric, buildTerm } from '../../../test/builders/content';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressTab, typeSearchQuery } from '../../../test/userActions';

const metric = buildMetric({ name: 'Yield', exampleEquations: ['2 × 3 = 6'] });
const lockedTerm = buildTerm({ term: 'Criteria', isPreview: false });
const term = buildTerm({
  term: 'Scope',
  detail: 'Agree on it before the audit.',
  aliases: ['extent', 'boundary'],
  related: [metric.id, lockedTerm.id],
});

async function openEntry(name: string) {
  const app = await renderApp({ content: { terms: [term, lockedTerm], metrics: [metric] } });
  await pressTab('Reference');
  await typeSearchQuery(name);
  await pressButton(new RegExp(`^${name},`));
  return app;
}

test.each([
  ['definition', term.definition],
  ['domain', 'Audit Process'],
  ['aliases', 'Also: extent, boundary'],
  ['usage guidance', term.detail],
])('a term shows its %s', async (_field, expectedText) => {
  await openEntry('Scope');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a metric shows its worked example', async () => {
  await openEntry('Yield');

  expect(screen.getByText(metric.example)).toBeOnTheScreen();
  expect(screen.getByText('2 × 3 = 6')).toBeOnTheScreen();
});

test('a metric without a calculation type offers no practice', async () => {
  await openEntry('Yield');

  expect(screen.queryByRole('button', { name: /^Practice/ })).not.toBeOnTheScreen();
});

test('a related entry opens on a tap', async () => {
  await openEntry('Scope');

  await pressButton('Yield');

  expect(screen.getByRole('heading', { name: 'Yield' })).toBeOnTheScreen();
});

test('a locked related entry opens the Paywall', async () => {
  await openEntry('Scope');

  await pressButton('Criteria, locked');

  expect(screen.getByRole('button', { name: 'Unlock for $39.99' })).toBeOnTheScreen();
});

test('an entry without related entries has no Related heading', async () => {
  await openEntry('Yield');

  expect(screen.queryByRole('heading', { name: 'Related' })).not.toBeOnTheScreen();
});

test('"Report a problem" shares the id of the entry', async () => {
  const { services } = await openEntry('Scope');

  await pressButton('Report a problem');

  expect(services.share.shareText).toHaveBeenCalledWith(
    expect.stringContaining(`Item: ${term.id}\n`),
  );
});
