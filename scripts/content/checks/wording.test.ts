import {
  buildContentPack,
  buildFlashcard,
  buildQuestion,
  buildTerm,
} from '../../../test/builders/content';
import { findMatchableTermErrors, findPositionReferences, findSimilarPrompts } from './wording';

test.each(['All of the above apply.', 'Option B is premature.', 'The last option is best.'])(
  'reports the position reference "%s"',
  (explanation) => {
    const pack = buildContentPack({ questions: [buildQuestion({ explanation })] });

    expect(findPositionReferences(pack)).toHaveLength(1);
  },
);

test('reports two prompts that differ only in word order', () => {
  const flashcards = [
    buildFlashcard({ front: 'Who approves the audit plan?' }),
    buildFlashcard({ front: 'The audit plan: who approves?' }),
  ];

  expect(findSimilarPrompts(buildContentPack({ flashcards }))).toHaveLength(1);
});

test('reports a matchable definition that contains an alias', () => {
  const term = buildTerm({
    id: 'G1',
    aliases: ['error-proofing'],
    definition: 'A device for error proofing.',
  });

  expect(findMatchableTermErrors(buildContentPack({ terms: [term] }))).toEqual([
    'definition must not contain "error-proofing" (G1)',
  ]);
});
