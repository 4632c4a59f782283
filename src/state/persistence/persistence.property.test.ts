import { isDeepStrictEqual } from 'node:util';

import fc from 'fast-check';
import { sum } from 'simple-statistics';

import { buildBackup } from '../../../test/builders/backup';
import { buildItemProgress } from '../../../test/builders/userData';
import { createTestServices } from '../../../test/createTestServices';
import { injectWriteFailures } from '../../../test/storage/injectWriteFailures';
import { CARD_IDS, launchStore, type LaunchedStore } from '../../../test/storage/launchStore';
import {
  applyCommand,
  countAnswersByCardId,
  EMPTY_MODEL,
  summarizeModel,
  type Command,
  type ModelAnswer,
} from '../../../test/storage/studyModel';
import { createEmptyUserData, type UserData } from '../../core/userData';
import { importBackup, resetProgress } from '../userData';

const SEQUENCE_COUNT = 1000;
const TEST_TIMEOUT_MS = 180_000;

const resultArbitrary = fc.constantFrom('right', 'wrong');
const answersArbitrary = fc.array(
  fc.record({ cardId: fc.constantFrom(...CARD_IDS), result: resultArbitrary }),
);
const cardIdsArbitrary = fc.shuffledSubarray(CARD_IDS, { minLength: 1 });
const commandArbitrary = fc.oneof(
  { weight: 8, arbitrary: resultArbitrary.map((result) => ({ type: 'answer', result })) },
  { weight: 4, arbitrary: cardIdsArbitrary.map((cardIds) => ({ type: 'startSession', cardIds })) },
  { weight: 1, arbitrary: answersArbitrary.map((answers) => ({ type: 'import', answers })) },
  { weight: 4, arbitrary: fc.constantFrom({ type: 'undo' }, { type: 'relaunch' }) },
  {
    weight: 3,
    arbitrary: fc.constantFrom({ type: 'reset' }, { type: 'background' }, { type: 'wait' }),
  },
);

/** An answer takes 7 writes. A larger count reaches the end of an import, or a later command. */
const successCountArbitrary = fc.oneof(fc.nat(7), fc.nat(24));
const faultArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constant({ type: 'none' }) },
  fc.record({
    type: fc.constant('failure'),
    successCount: successCountArbitrary,
    failureCount: fc.constantFrom(1, 2, 10, Infinity),
  }),
  fc.record({
    type: fc.constant('kill'),
    successCount: successCountArbitrary,
    /** Applies to the following launch, so that its repair can be interrupted too. */
    launchSuccessCount: fc.option(successCountArbitrary, { nil: Infinity, freq: 2 }),
  }),
);
const stepsArbitrary = fc.array(fc.record({ command: commandArbitrary, fault: faultArbitrary }), {
  maxLength: 30,
  size: 'max',
});

function buildBackupOfAnswers(answers: ModelAnswer[]) {
  const userData = createEmptyUserData();
  for (const [cardId, counts] of Object.entries(countAnswersByCardId(answers))) {
    userData.progress[cardId] = buildItemProgress(cardId, counts);
  }
  const totals = { answerCount: answers.length, correctCount: 0, msTaken: 0 };
  return buildBackup({ ...userData, dailyActivity: { '2027-02-01': { card: totals } } });
}

/** The counterpart of `summarizeModel`. It reads four collections, so a partial batch shows. */
function summarizeUserData({ progress, dailyActivity, sessions, settings }: UserData) {
  const session = sessions[settings.lastSessionId] ?? { items: [], answers: [], undoRecord: null };
  return {
    countsByCardId: Object.fromEntries(
      Object.values(progress).map(({ itemId, seen, correct }) => [itemId, { seen, correct }]),
    ),
    answerCount: sum(Object.values(dailyActivity).map(({ card }) => card.answerCount)),
    remainingCardIds: session.items.slice(session.answers.length).map(({ itemId }) => itemId),
    canUndo: session.undoRecord !== null,
  };
}

async function runCommand(store: LaunchedStore, command: Command) {
  if (command.type === 'startSession') store.startCardSession(command.cardIds);
  if (command.type === 'answer') store.gradeCurrentCard(command.result);
  if (command.type === 'undo') store.undoGrade();
  if (command.type === 'reset') store.dispatch(resetProgress());
  if (command.type === 'import')
    store.dispatch(importBackup(buildBackupOfAnswers(command.answers)));
  if (command.type === 'background') store.moveToBackground();
  if (command.type === 'wait') await jest.runAllTimersAsync();
}

async function checkSteps(steps) {
  const services = createTestServices();
  const failures = injectWriteFailures(services.storage, { failureCount: 0 });
  let store = launchStore(services);
  services.purchases.updateState({ ownsLifetime: true });
  store.refreshEntitlement();
  // From here on, only the saved entitlement can grant access.
  services.purchases.updateState({ ownsLifetime: false, isOnline: false });
  const expectedEntitlement = { ...store.getEntitlement(), premium: true };

  /** The last model that the app reported as saved, then each later one. A launch must match one. */
  let possibleModels = [EMPTY_MODEL];

  function relaunchAndCheck() {
    store = launchStore(services);
    const summary = summarizeUserData(store.getUserData());
    expect(possibleModels.map(summarizeModel)).toContainEqual(summary);
    expect(store.getStatus().loadNotice).toBeNull();
    expect(store.getEntitlement()).toEqual(expectedEntitlement);
    possibleModels = [
      possibleModels.findLast((model) => isDeepStrictEqual(summarizeModel(model), summary)),
    ];
  }

  for (const { command, fault } of steps) {
    if (fault.type !== 'none') failures.setSchedule(fault);
    const previousFailedWriteCount = failures.getFailedWriteCount();

    if (command.type === 'relaunch') relaunchAndCheck();
    else await runCommand(store, command);

    const model = applyCommand(possibleModels.at(-1), command);
    expect(summarizeUserData(store.getUserData())).toEqual(summarizeModel(model));
    const { hasUnsavedChanges } = store.getStatus();
    if (hasUnsavedChanges && model !== possibleModels.at(-1)) {
      expect(failures.getFailedWriteCount()).toBeGreaterThan(previousFailedWriteCount);
    }
    possibleModels = hasUnsavedChanges ? [...possibleModels, model] : [model];

    if (fault.type === 'kill') {
      failures.setSchedule({ successCount: fault.launchSuccessCount });
      relaunchAndCheck();
    }
  }
  relaunchAndCheck();
}

test(
  'no kill or failed write loses a saved answer, counts one twice or changes the entitlement',
  async () => {
    await fc.assert(fc.asyncProperty(stepsArbitrary, checkSteps), { numRuns: SEQUENCE_COUNT });
  },
  TEST_TIMEOUT_MS,
);
