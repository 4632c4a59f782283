import type { ReactNode } from 'react';

import { AppText } from '../AppText';

/** Matches everything before the last sentence. */
const SCENARIO_PATTERN = /^.*[.?!]["”]?\s+(?=[A-Z])/s;

/** Sets the scenario in regular type, and the sentence that asks the question in semibold. */
export function QuestionStem({ stem }: { stem: string }): ReactNode {
  const scenario = SCENARIO_PATTERN.exec(stem)?.[0] ?? '';
  return (
    <AppText role="heading" variant="lead">
      {scenario}
      <AppText variant="stem">{stem.slice(scenario.length)}</AppText>
    </AppText>
  );
}
