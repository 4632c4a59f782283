import { createSeededRandom } from '../random';
import { assembleProblem } from './assembleProblem';
import type { CalculationProblem } from './types';

function assembleFromValues(
  answerValue: number,
  mistakeValues: number[],
): CalculationProblem | undefined {
  return assembleProblem(createSeededRandom(1), {
    stem: 'What is the mean?',
    answer: { value: answerValue, rationale: `Rationale ${answerValue}` },
    mistakes: mistakeValues.map((value) => ({ value, rationale: `Rationale ${value}` })),
    formatValue: (value) => value.toFixed(0),
    explanation: 'The mean is the sum divided by the count.',
    solutionSteps: [],
  });
}

test('sets correctIndex to the index of the answer', () => {
  const problem = assembleFromValues(10, [5, 15, 20]);

  expect(problem?.options[problem.correctIndex]).toBe('10');
});

test('keeps a rationale at the index of its option', () => {
  const problem = assembleFromValues(10, [5, 15, 20]);

  expect(problem?.optionRationales[problem.options.indexOf('15')]).toBe('Rationale 15');
});

test('rejects a draft whose third mistake is displayed like the answer', () => {
  expect(assembleFromValues(10, [5, 15, 10.2])).toBeUndefined();
});

test('rejects a draft whose third mistake is displayed like another mistake', () => {
  expect(assembleFromValues(10, [5, 15, 15.2])).toBeUndefined();
});

test('rejects a draft whose third mistake is negative', () => {
  expect(assembleFromValues(10, [5, 15, -5])).toBeUndefined();
});
