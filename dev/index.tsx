import { registerRootComponent } from 'expo';
import { use, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { applyDeviceState } from './applyDeviceState';
import { ignoreClickAfterDrag } from './browser/ignoreClickAfterDrag';
import { makeHiddenViewsInert } from './browser/makeHiddenViewsInert';
import { skipHiddenScreens } from './browser/skipHiddenScreens';
import { createDevServices } from './createDevServices';
import { DevShell } from './DevShell';
import { injectFault, type AppInputs } from './injectFault';
import { readLaunchGlobals } from './launchOptions';

const { launchOptions = {}, initialDeviceState, contentPack: injectedPack } = readLaunchGlobals();

async function loadAppInputs(): Promise<AppInputs> {
  const services = createDevServices(launchOptions);
  if (initialDeviceState) applyDeviceState(services, initialDeviceState);
  // The dynamic import keeps the real pack out of a launch that the benchmark times with another.
  const contentPack = injectedPack ?? (await import('./bundledContentPack')).contentPack;
  return injectFault({ services, contentPack }, launchOptions.fault);
}

const appInputsPromise = loadAppInputs();

function DevRoot(): ReactNode {
  return <DevShell {...use(appInputsPromise)} hasDevTab={!launchOptions.isDevTabHidden} />;
}

if (Platform.OS === 'web') {
  skipHiddenScreens();
  ignoreClickAfterDrag();
  if (!launchOptions.isInertDisabled) makeHiddenViewsInert();
}

registerRootComponent(DevRoot);
