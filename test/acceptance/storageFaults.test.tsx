import { act, screen } from '@testing-library/react-native';

import { saveUserData } from '../../dev/saveUserData';
import { SCHEMA_VERSION } from '../../src/core/userData';
import { buildCompleteUserData } from '../builders/backup';
import { buildFlashcard, buildMany, buildTerm } from '../builders/content';
import { buildItemProgress } from '../builders/userData';
import { createTestServices } from '../createTestServices';
import { renderApp } from '../renderApp';
import { injectWriteFailures } from '../storage/injectWriteFailures';
import { readAllValues } from '../storage/storageValues';
import { gradeCard, startModeSession } from '../studyActions';
import { pressButton, pressTab } from '../userActions';

async function startCardSession() {
  const app = await renderApp({ content: { flashcards: buildMany(2, buildFlashcard) } });
  await startModeSession('Flashcards');
  return app;
}

describe('lost data', () => {
  async function relaunchAfterTotalLoss() {
    const { services, relaunchApp } = await startCardSession();
    await gradeCard('Knew it');
    await act(() => services.lifecycle.setForeground(false));
    services.storage.main.clearAll();
    await relaunchApp();
  }

  test('is reported as recovered when the snapshot has it', async () => {
    await relaunchAfterTotalLoss();

    expect(screen.getByText(/recovered from an automatic copy/)).toBeOnTheScreen();
  });

  test('is reported as not recovered without a snapshot', async () => {
    const app = await renderApp({ userData: { progress: [buildItemProgress('card1')] } });
    app.services.storage.main.remove('progress/card1');

    await app.relaunchApp();

    expect(screen.getByText(/could not be recovered/)).toBeOnTheScreen();
  });

  test('has a notice that OK dismisses', async () => {
    await relaunchAfterTotalLoss();

    await pressButton('OK');

    expect(screen.queryByText(/data was damaged/)).not.toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  async function answerOnFullDisk() {
    const app = await startCardSession();
    const failures = injectWriteFailures(app.services.storage);
    await gradeCard('Knew it');
    return { ...app, failures };
  }

  test('shows a notice', async () => {
    await answerOnFullDisk();

    expect(screen.getByText(/not saved yet/)).toBeOnTheScreen();
  });

  test('is announced to a screen reader', async () => {
    const { services } = await answerOnFullDisk();

    expect(services.feedback.announceMessage).toHaveBeenCalledWith(
      expect.stringContaining('not saved yet'),
    );
  });

  test('does not interrupt the session', async () => {
    await answerOnFullDisk();

    await gradeCard('Knew it');

    expect(screen.getByText('Session complete')).toBeOnTheScreen();
  });

  test('keeps its notice when Retry fails too', async () => {
    await answerOnFullDisk();

    await pressButton('Retry');

    expect(screen.getByText(/not saved yet/)).toBeOnTheScreen();
  });

  test('loses its notice once Retry has saved the answer', async () => {
    const { failures, readSavedData } = await answerOnFullDisk();
    failures.stopFailures();

    await pressButton('Retry');

    expect(Object.keys(readSavedData().progress)).toHaveLength(1);
    expect(screen.queryByText(/not saved yet/)).not.toBeOnTheScreen();
  });
});

const NEWER_VERSION = String(SCHEMA_VERSION + 1);

describe.each([
  ['main', 'schemaVersion', NEWER_VERSION],
  ['main', 'pendingBatch', JSON.stringify({ schemaVersion: NEWER_VERSION })],
  ['snapshot', 'schemaVersion', NEWER_VERSION],
])('a newer version in the %s storage under %s', (instanceName, key, value) => {
  function createServicesWithNewerData() {
    const services = createTestServices();
    saveUserData(services.storage, buildCompleteUserData());
    services.storage.main.set('progress/card1', '{"stability":2.5}');
    services.storage[instanceName].set(key, value);
    return services;
  }

  test('asks the user to update the app', async () => {
    await renderApp({ services: createServicesWithNewerData() });

    expect(screen.getByRole('heading', { name: 'Update the app to continue' })).toBeOnTheScreen();
  });

  test('leaves every stored value untouched', async () => {
    const services = createServicesWithNewerData();
    const expected = readAllValues(services.storage);

    await renderApp({ services, isPremium: true });
    await act(() => services.lifecycle.setForeground(false));

    expect(readAllValues(services.storage)).toEqual(expected);
  });
});

describe('a render error', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockReturnValue(undefined));
  afterEach(() => jest.mocked(console.error).mockRestore());

  async function openInvalidEntry() {
    const app = await renderApp({
      content: { terms: [buildTerm({ term: 'Invalid entry', figure: { type: 'unknown' } })] },
      userData: { progress: [buildItemProgress('card1')] },
    });
    const previousValues = readAllValues(app.services.storage);
    await pressTab('Reference');
    await pressButton(/^Invalid entry/);
    return { ...app, previousValues };
  }

  test('shows the recovery screen', async () => {
    await openInvalidEntry();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  test('is left through Go to Home', async () => {
    await openInvalidEntry();

    await pressButton('Go to Home');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('deletes nothing', async () => {
    const { services, previousValues } = await openInvalidEntry();

    await pressButton('Go to Home');

    expect(readAllValues(services.storage)).toEqual(previousValues);
  });

  test('still allows an export', async () => {
    const { services, readSavedData } = await openInvalidEntry();

    await pressButton('Export backup');

    const [, text] = services.files.shareJsonFile.mock.lastCall;
    expect(JSON.parse(text).userData).toEqual(readSavedData());
  });
});
