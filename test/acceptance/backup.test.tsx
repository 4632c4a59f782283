import { screen } from '@testing-library/react-native';

import { createEmptyUserData, SCHEMA_VERSION } from '../../src/core/userData';
import { buildBackup, buildBackupText, buildCompleteUserData } from '../builders/backup';
import { buildFlashcard, buildMany } from '../builders/content';
import { buildItemProgress } from '../builders/userData';
import { renderApp } from '../renderApp';
import { readAllValues, readValues } from '../storage/storageValues';
import { gradeCard, startModeSession } from '../studyActions';
import { pressButton, pressTab } from '../userActions';

const EXISTING_DATA = { progress: [buildItemProgress('card9')] };

async function exportBackup({ services }) {
  await pressTab('Settings');
  await pressButton(/^Export backup/);
  const [fileName, text] = services.files.shareJsonFile.mock.lastCall;
  return { fileName, text };
}

async function pickFile({ services }, pickResult) {
  services.files.pickTextFile.mockResolvedValue(pickResult);
  await pressTab('Settings');
  await pressButton(/^Import backup/);
}

/** The result has no file name, so a renamed file is indistinguishable from the original. */
function toPickResult(text: string) {
  return { status: 'picked', text };
}

async function importBackup(app, text = buildBackupText()) {
  await pickFile(app, toPickResult(text));
  await pressButton('Replace my data');
}

describe('a backup that moves to a clean install', () => {
  test('gives equal data in every collection', async () => {
    const sourceApp = await renderApp({
      userData: { ...buildCompleteUserData(), progress: [buildItemProgress('card1')] },
    });
    const { text } = await exportBackup(sourceApp);
    await sourceApp.killApp();
    const targetApp = await renderApp();

    await importBackup(targetApp, text);

    expect(targetApp.readSavedData()).toEqual(buildCompleteUserData());
  });

  test('offers Resume for the session that was active', async () => {
    const content = { flashcards: buildMany(2, buildFlashcard) };
    const sourceApp = await renderApp({ content });
    await startModeSession('Flashcards');
    await gradeCard('Knew it');
    await sourceApp.relaunchApp();
    const { text } = await exportBackup(sourceApp);
    await sourceApp.killApp();

    await importBackup(await renderApp({ content }), text);
    await pressTab('Home');

    expect(screen.getByRole('button', { name: /^Resume/ })).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('names the file with the local date', async () => {
    const { fileName } = await exportBackup(await renderApp());

    expect(fileName).toBe('auditor-study-backup-2027-03-01.json');
  });

  test('omits the entitlement', async () => {
    const { text } = await exportBackup(await renderApp({ isPremium: true }));

    expect(text).not.toMatch(/entitlement|premium|lifetime/i);
  });

  test('reports a failure', async () => {
    const app = await renderApp();
    app.services.files.shareJsonFile.mockResolvedValue('failed');

    await exportBackup(app);

    expect(screen.getByRole('heading', { name: 'Could not export' })).toBeOnTheScreen();
  });

  test.each([
    ['is ignored while the share sheet is open', new Promise(jest.fn()), 1],
    ['is accepted after the share sheet closed', Promise.resolve('closed'), 2],
  ])('a second tap %s', async (_behavior, shareResult, expectedCallCount) => {
    const app = await renderApp();
    app.services.files.shareJsonFile.mockReturnValue(shareResult);
    await exportBackup(app);

    await pressButton(/^Export backup/);

    expect(app.services.files.shareJsonFile).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('import', () => {
  test('shows what the file holds before it asks', async () => {
    await pickFile(await renderApp(), toPickResult(buildBackupText()));

    expect(screen.getByText(/from Mar 1, 2027 and holds:\s• 1 answered item/)).toBeOnTheScreen();
  });

  test('changes nothing when the user cancels', async () => {
    const app = await renderApp({ userData: EXISTING_DATA });
    const expected = app.readSavedData();
    await pickFile(app, toPickResult(buildBackupText()));

    await pressButton('Cancel');

    expect(app.readSavedData()).toEqual(expected);
  });

  test('replaces the existing data instead of merging', async () => {
    const app = await renderApp({ userData: EXISTING_DATA });

    await importBackup(app, buildBackupText(createEmptyUserData()));

    expect(app.readSavedData()).toEqual(createEmptyUserData());
  });

  test('reports success', async () => {
    const app = await renderApp();

    await importBackup(app);

    expect(app.services.feedback.showToast).toHaveBeenCalledWith('success', 'Backup imported');
  });

  test.each([true, false])('keeps the entitlement when isPremium is %s', async (isPremium) => {
    const app = await renderApp({ isPremium });
    const expected = readValues(app.services.storage.entitlement);

    await importBackup(
      app,
      JSON.stringify({ ...buildBackup(), entitlement: { premium: !isPremium } }),
    );

    expect(readValues(app.services.storage.entitlement)).toEqual(expected);
  });

  test('shows no dialog when the picker is dismissed', async () => {
    await pickFile(await renderApp(), { status: 'cancelled' });

    expect(screen.queryByRole('heading', { name: /import/i })).not.toBeOnTheScreen();
  });

  test('limits the file to 20 MB', async () => {
    const app = await renderApp();

    await pickFile(app, { status: 'cancelled' });

    expect(app.services.files.pickTextFile).toHaveBeenCalledWith(20_000_000);
  });

  test.each([
    [/The file is empty/, toPickResult('')],
    [/cut short/, toPickResult(buildBackupText().slice(0, 500))],
    [/not a backup from this app/, toPickResult('{"name":"Shopping list"}')],
    [
      /newer version/,
      toPickResult(JSON.stringify({ ...buildBackup(), schemaVersion: SCHEMA_VERSION + 1 })),
    ],
    [/userData.progress.card1.box/, toPickResult(buildBackupText().replace('"box":1', '"box":9'))],
    [/larger than 20 MB/, { status: 'tooLarge' }],
    [/could not be read/, { status: 'unreadable' }],
  ])('changes nothing and names the cause %s', async (causePattern, pickResult) => {
    const app = await renderApp({ userData: EXISTING_DATA });
    const expected = readAllValues(app.services.storage);

    await pickFile(app, pickResult);

    expect(screen.getByText(causePattern)).toBeOnTheScreen();
    expect(readAllValues(app.services.storage)).toEqual(expected);
  });
});
