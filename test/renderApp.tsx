import { render, screen } from '@testing-library/react-native';

import { saveUserData } from '../dev/saveUserData';
import { App } from '../src/app/App';
import type { ContentPack } from '../src/core/content/types';
import type { ItemProgress } from '../src/core/progress/types';
import { DEFAULT_SETTINGS, type Settings } from '../src/core/settings';
import { createEmptyUserData, type UserData } from '../src/core/userData';
import { loadUserData } from '../src/state/persistence/loadUserData';
import { buildContentPack } from './builders/content';
import { createTestServices, type TestServices } from './createTestServices';
import { advanceTime } from './userActions';

interface InitialUserData extends Partial<Omit<UserData, 'progress' | 'settings'>> {
  progress?: ItemProgress[];
  settings?: Partial<Settings>;
}

interface RenderAppOptions {
  content?: Partial<ContentPack>;
  userData?: InitialUserData;
  isPremium?: boolean;
  services?: TestServices;
}

function buildUserData({ progress = [], settings, ...collections }: InitialUserData): UserData {
  return {
    ...createEmptyUserData(),
    ...collections,
    progress: Object.fromEntries(progress.map((record) => [record.itemId, record])),
    settings: { ...DEFAULT_SETTINGS, ...settings },
  };
}

/** Launches the whole app, with its real store and navigator, on fake services. */
export async function renderApp({
  content,
  userData,
  isPremium = false,
  services = createTestServices(),
}: RenderAppOptions = {}) {
  if (userData) saveUserData(services.storage, buildUserData(userData));
  if (isPremium) services.purchases.updateState({ ownsLifetime: true });

  async function launchApp(launchContent: RenderAppOptions['content']) {
    await render(<App services={services} contentPack={buildContentPack(launchContent)} />);
    await advanceTime(0);
  }

  /** Ends the process without a lifecycle event. Only the services keep their state. */
  async function killApp() {
    await screen.unmount();
    jest.clearAllTimers();
  }

  await launchApp(content);
  return {
    services,
    killApp,
    launchApp: () => launchApp(content),
    relaunchApp: async (updatedContent = content) => {
      await killApp();
      await launchApp(updatedContent);
    },
    readSavedData: () => loadUserData(services.storage).userData,
  };
}
