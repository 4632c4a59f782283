import { SCENARIOS } from '../../dev/scenarios/learnerScenarios';
import { serializeBackup } from '../../src/core/backup';
import { toTimestamp } from '../../src/core/time';
import { SCHEMA_VERSION } from '../../src/core/userData';
import { SCHEMA_VERSION_KEY, toRecordKey } from '../../src/state/persistence/storageFormat';
import { SCENARIO_INPUT } from '../support/openPreview';
import { pickBackupFile, pressButtons, pressTab } from '../support/userActions';
import type { ScreenStates } from './ScreenState';

function createBackupText() {
  return serializeBackup(SCENARIOS.day30(SCENARIO_INPUT), toTimestamp(SCENARIO_INPUT.nowMs));
}

export const SETTINGS_STATES: ScreenStates = {
  settings: { isMain: true, navigate: (page) => pressTab(page, 'Settings') },
  'settings-reset': {
    isMain: true,
    navigate: (page) => pressTab(page, 'Settings', 'Reset progress'),
  },
  'settings-export-failed': {
    fault: 'exportFailed',
    navigate: (page) => pressTab(page, 'Settings', /^Export backup/),
  },
  'settings-import': { navigate: (page) => pickBackupFile(page, createBackupText()) },
  'settings-import-refused': { navigate: (page) => pickBackupFile(page, '{"format":') },
  'document-about-exam': {
    isMain: true,
    navigate: (page) => pressTab(page, 'Settings', 'About the exam'),
  },
  'document-privacy': { navigate: (page) => pressTab(page, 'Settings', 'Privacy policy') },
  'document-terms': { navigate: (page) => pressTab(page, 'Settings', 'Terms of use') },
  'document-licenses': { navigate: (page) => pressTab(page, 'Settings', 'Licenses') },
  'document-license': { navigate: (page) => pressTab(page, 'Settings', 'Licenses', /OFL|MIT/) },
  'storage-full': { fault: 'storageFull', navigate: (page) => pressButtons(page, '10 flashcards') },
  'storage-recovered': {
    scenario: SCENARIOS.day1,
    hasSnapshot: true,
    rawValues: { [toRecordKey('settings', 'dailyMinutes')]: '{' },
  },
  'storage-damaged': { rawValues: { [toRecordKey('progress', 'unknown')]: '{' } },
  'storage-newer-version': { rawValues: { [SCHEMA_VERSION_KEY]: String(SCHEMA_VERSION + 1) } },
  crash: { fault: 'renderError', navigate: (page) => pressTab(page, 'Settings') },
};
