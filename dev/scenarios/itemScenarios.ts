import type { ContentItem, TermItem } from '../../src/core/content/contentItem';
import { createMatchingRounds } from '../../src/core/session/matchingRounds';
import { createItemsDraft, type DraftFactory } from '../../src/core/session/sessionDrafts';
import { listRoundItems } from '../../src/core/session/sessionItems';
import { addBookmarks } from './addBookmarks';
import { addSession } from './addSession';
import { defineScenario, type Scenario } from './ScenarioBuilder';

function defineUnansweredSession(createDraft: DraftFactory): Scenario {
  return defineScenario((builder) => addSession(builder, createDraft, { answerCount: 0 }));
}

/** An active session that Resume opens at the first of `items`. */
export function defineSessionScenario(items: ContentItem[]): Scenario {
  return defineUnansweredSession((context) => createItemsDraft(context, 'review', items));
}

/** An active matching session of `terms`. */
export function defineMatchingScenario(terms: TermItem[]): Scenario {
  return defineUnansweredSession(({ random }) => {
    const rounds = createMatchingRounds(terms, terms.length, random);
    return {
      source: 'mode',
      mode: 'match',
      domainFilter: 'all',
      items: listRoundItems(rounds),
      rounds,
    };
  });
}

export function defineBookmarksScenario(items: ContentItem[]): Scenario {
  return defineScenario((builder) => addBookmarks(builder, items));
}
