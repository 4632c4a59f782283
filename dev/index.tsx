import { registerRootComponent } from 'expo';

import { contentPack } from '../content/contentPack';
import { applyDeviceState } from './applyDeviceState';
import { createDevServices } from './createDevServices';
import { DevShell } from './DevShell';
import { injectFault } from './injectFault';
import { readLaunchGlobals } from './launchOptions';

const { launchOptions = {}, initialDeviceState } = readLaunchGlobals();

const services = createDevServices(launchOptions);
if (initialDeviceState) applyDeviceState(services, initialDeviceState);
const appInputs = injectFault({ services, contentPack }, launchOptions.fault);

registerRootComponent(() => <DevShell {...appInputs} hasDevTab={!launchOptions.isDevTabHidden} />);
