import { screen } from '@testing-library/react-native';

import { contentPack } from '../../content/contentPack';
import { createTestServices } from '../createTestServices';
import backup from '../fixtures/version1/backup.json';
import storedValues from '../fixtures/version1/storage.json';
import { renderApp } from '../renderApp';
import { restoreValues } from '../storage/storageValues';
import { pressButton, pressTab } from '../userActions';

// The fixtures are what release 1.0.0 wrote. Never edit them: a later format needs a migration.

async function launchWithInstances(instanceNames: string[]) {
  const services = createTestServices();
  services.purchases.updateState({ isOnline: false });
  for (const name of instanceNames) restoreValues(services.storage[name], storedValues[name]);
  return renderApp({ content: contentPack, services });
}

describe('stored data of version 1', () => {
  const ALL_INSTANCE_NAMES = Object.keys(storedValues);

  test('opens with every record', async () => {
    const { readSavedData } = await launchWithInstances(ALL_INSTANCE_NAMES);

    expect(readSavedData()).toMatchObject(backup.userData);
  });

  test('opens without a damage notice', async () => {
    await launchWithInstances(ALL_INSTANCE_NAMES);

    expect(screen.queryByText(/damaged/)).not.toBeOnTheScreen();
  });

  test('resumes its active session', async () => {
    await launchWithInstances(ALL_INSTANCE_NAMES);

    await pressButton(/^Resume/);

    expect(screen.getByText('2 / 2')).toBeOnTheScreen();
  });

  test('keeps its subscription offline', async () => {
    await launchWithInstances(ALL_INSTANCE_NAMES);

    await pressTab('Settings');

    expect(screen.getByText('Premium, monthly')).toBeOnTheScreen();
  });

  test('is recovered from its snapshot alone', async () => {
    const { readSavedData } = await launchWithInstances(['snapshot']);

    expect(readSavedData()).toMatchObject(backup.userData);
  });
});

test('a backup of version 1 imports with every record', async () => {
  const { services, readSavedData } = await renderApp({ content: contentPack });
  services.files.pickTextFile.mockResolvedValue({ status: 'picked', text: JSON.stringify(backup) });
  await pressTab('Settings');
  await pressButton(/^Import backup/);

  await pressButton('Replace my data');

  expect(readSavedData()).toMatchObject(backup.userData);
});
