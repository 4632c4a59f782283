import { buildContentPack, buildDrill, buildQuestion } from '../../../test/builders/content';
import { formatReviewSheet, scoreAnswerLine } from './reviewSheet';
import { getSubjectHash, listReviewSubjects } from './reviewSubjects';

function getSubject(pass, content) {
  return listReviewSubjects(pass, buildContentPack(content))[0];
}

test('the text of a blind question does not depend on its key', () => {
  const question = buildQuestion({ correctIndex: 0 });

  const subject = getSubject('blind-answer', { questions: [question] });
  const rekeyedSubject = getSubject('blind-answer', {
    questions: [{ ...question, correctIndex: 2 }],
  });

  expect(rekeyedSubject.text).toBe(subject.text);
});

test('an options-only sheet omits the stem', () => {
  const question = buildQuestion();

  expect(formatReviewSheet([getSubject('options-only', { questions: [question] })])).not.toContain(
    question.stem,
  );
});

test('changing a key changes the hash that a review is recorded under', () => {
  const drill = buildDrill({ answer: true });

  const subject = getSubject('blind-answer', { drills: [drill] });
  const rekeyedSubject = getSubject('blind-answer', { drills: [{ ...drill, answer: false }] });

  expect(getSubjectHash(rekeyedSubject)).not.toBe(getSubjectHash(subject));
});

test.each([
  ['true', 'agreed'],
  ['false', 'disagreed'],
  ['true | ambiguous', 'flagged'],
])('the answer "%s" to a true drill is %s', (answer, expectedOutcome) => {
  const subject = getSubject('blind-answer', { drills: [buildDrill({ answer: true })] });
  const hash = getSubjectHash(subject);

  expect(scoreAnswerLine(`${hash} ${answer}`, new Map([[hash, subject]])).outcome).toBe(
    expectedOutcome,
  );
});
