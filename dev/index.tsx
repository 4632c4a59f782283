import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { contentPack } from '../content/contentPack';
import { applyDeviceState } from './applyDeviceState';
import { makeHiddenViewsInert } from './browser/makeHiddenViewsInert';
import { createDevServices } from './createDevServices';
import { DevShell } from './DevShell';
import { injectFault } from './injectFault';
import { readLaunchGlobals } from './launchOptions';

const { launchOptions = {}, initialDeviceState } = readLaunchGlobals();

const services = createDevServices(launchOptions);
if (initialDeviceState) applyDeviceState(services, initialDeviceState);
const appInputs = injectFault({ services, contentPack }, launchOptions.fault);

if (Platform.OS === 'web') makeHiddenViewsInert();

registerRootComponent(() => <DevShell {...appInputs} hasDevTab={!launchOptions.isDevTabHidden} />);
