import { screen } from '@testing-library/react-native';

import { buildMetric } from '../../../test/builders/content';
import { renderApp } from '../../../test/renderApp';
import { readLastSession, type RenderedApp } from '../../../test/renderedApp';
import { resumeSession } from '../../../test/studyActions';
import { pressButton, pressTab } from '../../../test/userActions';
import { generateCalculationProblem } from '../../core/calculations/calculationCatalog';

const metrics = [
  buildMetric({ id: 'M-rpn', domainId: 'D5', name: 'Risk priority number' }),
  buildMetric({ id: 'M-mean', domainId: 'D5', name: 'Mean' }),
  buildMetric({ id: 'M-takt-time', domainId: 'D5', name: 'Takt time', isPreview: false }),
];

async function openCalculations() {
  const app = await renderApp({ content: { metrics } });
  await pressTab('Study');
  await pressButton(/^Calculations,/);
  return app;
}

async function startRpnPractice() {
  const app = await openCalculations();
  await pressButton(/^Risk priority number,/);
  return app;
}

function listSessionTypes(app: RenderedApp) {
  return readLastSession(app).items.map(({ calculation }) => calculation.calculationType);
}

function getCurrentProblem(app: RenderedApp) {
  const { items, answers } = readLastSession(app);
  const { calculationType, seed } = items[answers.length].calculation;
  return generateCalculationProblem(calculationType, seed);
}

async function selectCorrectOption(app: RenderedApp) {
  const { items, answers } = readLastSession(app);
  const position = items[answers.length].optionOrder.indexOf(getCurrentProblem(app).correctIndex);
  await pressButton(new RegExp(`^${'ABCD'[position]}\\. `));
}

describe('a calculation type', () => {
  test('is free when its reference entry is', async () => {
    const app = await startRpnPractice();

    expect(listSessionTypes(app)).toEqual(['rpn', 'rpn', 'rpn', 'rpn', 'rpn']);
  });

  test('opens the Paywall when its reference entry is locked', async () => {
    await openCalculations();

    await pressButton('Takt time, Not tried yet, locked');

    expect(screen.getByRole('button', { name: 'Unlock for $39.99' })).toBeOnTheScreen();
  });

  test('starts after a purchase on that Paywall', async () => {
    const app = await openCalculations();
    await pressButton(/^Takt time,/);

    await pressButton('Unlock for $39.99');

    expect(screen.getByRole('heading', { name: getCurrentProblem(app).stem })).toBeOnTheScreen();
  });

  test('starts from its Entry Detail', async () => {
    const app = await renderApp({ content: { metrics } });
    await pressTab('Reference');
    await pressButton(/^Mean,/);

    await pressButton('Practice with new numbers');

    expect(new Set(listSessionTypes(app))).toEqual(new Set(['mean']));
  });
});

test('the mixed set of a free user has only the free types', async () => {
  const app = await openCalculations();

  await pressButton('Mixed set · 10 problems');

  expect(new Set(listSessionTypes(app))).toEqual(new Set(['rpn', 'mean']));
});

describe('an answer to a problem', () => {
  test('shows the worked solution', async () => {
    const app = await startRpnPractice();
    const { solutionSteps } = getCurrentProblem(app);

    await selectCorrectOption(app);

    expect(screen.getByText(solutionSteps[0].equation)).toBeOnTheScreen();
  });

  test('is tracked under its type only', async () => {
    const app = await startRpnPractice();

    await selectCorrectOption(app);
    await pressButton('Close');

    expect(screen.getByRole('button', { name: /\d+ correct/ })).toHaveAccessibleName(
      'Risk priority number, 1 of 1 correct',
    );
  });

  test('records no item progress, so it cannot count toward mastery', async () => {
    const app = await startRpnPractice();

    await selectCorrectOption(app);

    expect(app.readSavedData().progress).toEqual({});
  });
});

test('the Summary of a calculation session does not mention mastery', async () => {
  const app = await startRpnPractice();

  for (let index = 0; index < 5; index += 1) {
    await selectCorrectOption(app);
    await pressButton('Next');
  }

  expect(screen.getByRole('img', { name: '5 / 5 correct' })).toBeOnTheScreen();
  expect(screen.queryAllByText(/master/i)).toHaveLength(0);
});

test('Resume shows a problem with the same numbers', async () => {
  const app = await startRpnPractice();
  const { stem } = getCurrentProblem(app);

  await app.relaunchApp();
  await resumeSession();

  expect(screen.getByRole('heading', { name: stem })).toBeOnTheScreen();
});

test('a generated problem cannot be bookmarked', async () => {
  await startRpnPractice();

  expect(screen.queryByRole('button', { name: 'Add bookmark' })).not.toBeOnTheScreen();
});
