import { registerRootComponent } from 'expo';

import { contentPack } from '../content/contentPack';
import { createDevServices } from './createDevServices';
import { DevShell } from './DevShell';

const services = createDevServices();

registerRootComponent(() => <DevShell services={services} contentPack={contentPack} />);
