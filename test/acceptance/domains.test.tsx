import { screen, within } from '@testing-library/react-native';

import { DOMAIN_IDS } from '../../src/core/content/types';
import { buildFlashcard } from '../builders/content';
import { createTestServices } from '../createTestServices';
import { renderApp } from '../renderApp';
import { listButtonLabels } from '../screenQueries';
import { gradeCard, startModeSession } from '../studyActions';
import { pressButton } from '../userActions';

describe('Home on a fresh install, offline', () => {
  async function launchOffline() {
    const services = createTestServices();
    services.purchases.updateState({ isOnline: false });
    await renderApp({ services, content: { flashcards: [buildFlashcard()] } });
  }

  test('lists the five domains with their weights', async () => {
    await launchOffline();

    expect(listButtonLabels(/% of exam/)).toEqual([
      'Auditing Fundamentals, 25% of exam, no answers yet',
      'Audit Process, 30% of exam, no answers yet',
      'Auditor Competencies, 20% of exam, no answers yet',
      'Audit Program Management and Business Applications, 15% of exam, no answers yet',
      'Quality Tools and Techniques, 10% of exam, no answers yet',
    ]);
  });

  test('shows a dash as the accuracy of each domain', async () => {
    await launchOffline();

    for (const domainRow of screen.getAllByRole('button', { name: /% of exam/ })) {
      expect(within(domainRow).getByText('—')).toBeOnTheScreen();
    }
  });
});

describe('Suggested next', () => {
  const flashcards = DOMAIN_IDS.map((domainId) => buildFlashcard({ domainId }));

  test('starts with the domain of the highest weight', async () => {
    await renderApp({ content: { flashcards } });

    expect(
      screen.getByRole('heading', { name: 'Suggested next: Audit Process' }),
    ).toBeOnTheScreen();
  });

  test('switches to Auditing Fundamentals once Audit Process is mastered', async () => {
    await renderApp({ content: { flashcards } });
    await startModeSession('Flashcards', 'Process');

    await gradeCard('Knew it');
    await pressButton('Repeat');
    await gradeCard('Knew it');
    await pressButton('Repeat');
    await gradeCard('Knew it');
    await pressButton('Home');

    expect(
      screen.getByRole('heading', { name: 'Suggested next: Auditing Fundamentals' }),
    ).toBeOnTheScreen();
  });
});
