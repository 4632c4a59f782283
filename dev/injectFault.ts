import type { ContentPack } from '../src/core/content/types';
import type { DevServices } from './createDevServices';

export type FaultName =
  'storageFull' | 'storeUnresponsive' | 'remindersBlocked' | 'exportFailed' | 'renderError';

export interface AppInputs {
  services: DevServices;
  contentPack: ContentPack;
}

function throwInjectedError(): never {
  throw new Error('Injected by the launch option `fault`');
}

function createFaultyServices(
  { storage, purchases, reminders, files }: DevServices,
  fault: Exclude<FaultName, 'renderError'>,
): Partial<DevServices> {
  switch (fault) {
    case 'storageFull':
      return { storage: { ...storage, main: { ...storage.main, set: throwInjectedError } } };
    case 'storeUnresponsive':
      return { purchases: { ...purchases, getProducts: () => new Promise(() => undefined) } };
    case 'exportFailed':
      return { files: { ...files, shareJsonFile: () => Promise.resolve('failed') } };
    case 'remindersBlocked': {
      const getPermission = (): Promise<'blocked'> => Promise.resolve('blocked');
      return { reminders: { ...reminders, getPermission, requestPermission: getPermission } };
    }
  }
}

/** Returns inputs that have `fault`. With 'renderError', the Settings tab throws when it renders. */
export function injectFault(
  { services, contentPack }: AppInputs,
  fault: FaultName | undefined,
): AppInputs {
  if (fault === undefined) return { services, contentPack };
  if (fault === 'renderError') {
    return {
      services,
      contentPack: Object.defineProperty({ ...contentPack }, 'bokRevision', {
        get: throwInjectedError,
      }),
    };
  }
  return { services: { ...services, ...createFaultyServices(services, fault) }, contentPack };
}
