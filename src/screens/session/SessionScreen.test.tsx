import { screen } from '@testing-library/react-native';

import {
  buildDrill,
  buildFlashcard,
  buildQuestion,
  buildTerm,
} from '../../../test/builders/content';
import { renderApp } from '../../../test/renderApp';
import { readLastSession } from '../../../test/renderedApp';
import { startModeSession } from '../../../test/studyActions';
import { pressButton } from '../../../test/userActions';

const term = buildTerm();
const card = buildFlashcard();
const drill = buildDrill({ answer: false });
const question = buildQuestion({ relatedEntryIds: [term.id] });

async function startSession(modeTitle: string) {
  const app = await renderApp({
    content: {
      version: '4.5.6',
      flashcards: [card],
      drills: [drill],
      questions: [question],
      terms: [term],
    },
  });
  await startModeSession(modeTitle);
  return app;
}

describe('a drill', () => {
  test('hides its explanation until it is answered', async () => {
    await startSession('True or false');

    expect(screen.queryByText(drill.explanation)).not.toBeOnTheScreen();
  });

  test('explains the misconception after an answer', async () => {
    await startSession('True or false');

    await pressButton('True');

    expect(screen.getByText(drill.explanation)).toBeOnTheScreen();
  });

  test('accepts no second answer', async () => {
    await startSession('True or false');

    await pressButton('True');

    expect(screen.queryByRole('button', { name: /^(True|False)$/ })).not.toBeOnTheScreen();
  });

  describe.each([
    { response: 'False', verdict: 'Correct', hapticKind: 'success' },
    { response: 'True', verdict: 'Wrong', hapticKind: 'error' },
  ])('with a false statement, answered $response', ({ response, verdict, hapticKind }) => {
    test(`shows the verdict "${verdict}"`, async () => {
      await startSession('True or false');

      await pressButton(response);

      expect(screen.getByText(verdict)).toBeOnTheScreen();
    });

    test('announces the verdict', async () => {
      const { services } = await startSession('True or false');

      await pressButton(response);

      expect(services.feedback.announceMessage).toHaveBeenLastCalledWith(
        `${verdict}. The statement is false.`,
      );
    });

    test(`plays the ${hapticKind} haptic`, async () => {
      const { services } = await startSession('True or false');

      await pressButton(response);

      expect(services.feedback.playHaptic).toHaveBeenLastCalledWith(hapticKind);
    });
  });
});

describe('a question', () => {
  test('offers no Next until it is answered', async () => {
    await startSession('Practice questions');

    expect(screen.queryByRole('button', { name: 'Next' })).not.toBeOnTheScreen();
  });

  test('announces the correct option after a wrong answer', async () => {
    const { services } = await startSession('Practice questions');

    await pressButton(/Distractor 1/);

    expect(services.feedback.announceMessage).toHaveBeenLastCalledWith(
      'Wrong. The best answer is: Key',
    );
  });

  test('has a rationale for each option once "Why not the others?" is expanded', async () => {
    await startSession('Practice questions');
    await pressButton(/Distractor 1/);

    await pressButton('Why not the others?');

    expect(screen.getAllByText(/Rationale \d\./)).toHaveLength(4);
  });

  test('links to its related entries', async () => {
    await startSession('Practice questions');
    await pressButton(/Key/);

    await pressButton(term.term);

    expect(screen.getByText(term.definition)).toBeOnTheScreen();
  });

  test('still shows its explanation after Back from a related entry', async () => {
    await startSession('Practice questions');
    await pressButton(/Key/);
    await pressButton(term.term);

    await pressButton('Back');

    expect(screen.getByText(question.explanation)).toBeOnTheScreen();
  });
});

test('a session hides the tab bar', async () => {
  await startSession('Flashcards');

  expect(screen.queryAllByRole('tab')).toHaveLength(0);
});

test('Close leaves the session active', async () => {
  const app = await startSession('Flashcards');

  await pressButton('Close');

  expect(readLastSession(app).state).toBe('active');
});

describe('"Report a problem"', () => {
  test.each([
    ['Flashcards', 'Show answer', card.id, card.front],
    ['Practice questions', /Key/, question.id, question.stem],
    ['True or false', 'True', drill.id, drill.statement],
  ])(
    'in %s shares the item id, the content version and the prompt',
    async (modeTitle, answerName, itemId, prompt) => {
      const { services } = await startSession(modeTitle);
      await pressButton(answerName);

      await pressButton('Report a problem');

      expect(services.share.shareText).toHaveBeenCalledWith(
        expect.stringContaining(`Item: ${itemId}\nContent version: 4.5.6\nPrompt: ${prompt}`),
      );
    },
  );

  test('shows an error when the share sheet does not open', async () => {
    const { services } = await startSession('Flashcards');
    services.share.shareText.mockResolvedValue('failed');
    await pressButton('Show answer');

    await pressButton('Report a problem');

    expect(services.feedback.showToast).toHaveBeenCalledWith('error', 'Could not open sharing');
  });
});

test('announces the prompt of an item when it appears', async () => {
  const { services } = await startSession('True or false');

  expect(services.feedback.queueAnnouncement).toHaveBeenLastCalledWith(drill.statement);
});
