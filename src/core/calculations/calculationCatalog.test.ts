import { runInThisContext } from 'node:vm';

import { assert, nat, property } from 'fast-check';

import { createRange } from '../collections';
import { OPTION_COUNT } from '../content/types';
import { generateCalculationProblem } from './calculationCatalog';
import { CALCULATION_TYPES, type CalculationProblem } from './types';

const SEED_COUNT = 1000;
const MAX_RANK_SHARE = 0.4;
const MIN_DISTINCT_STEM_COUNT = 200;
const FLOATING_POINT_TOLERANCE = 1e-9;
/** Captures the expression and the result of "[label =] expression = result [unit]". */
const ARITHMETIC_PATTERN = /([^=]*[+−×/^√][^=]*) = ([^=]+)$/;

function parseDisplayedNumber(text: string): number {
  return Number.parseFloat(text.replace(/[$,]/g, ''));
}

function evaluateExpression(expression: string): number {
  return runInThisContext(
    expression
      .replaceAll(',', '')
      .replaceAll('−', '-')
      .replaceAll('×', '*')
      .replaceAll('^', '**')
      .replaceAll('√', 'Math.sqrt'),
  );
}

/** Returns true if the expression in `equation` does not round to the displayed result. */
function hasArithmeticError(equation: string): boolean {
  const [, expression, resultText] = ARITHMETIC_PATTERN.exec(equation) ?? [];
  if (!expression || !resultText) return false;

  const result = evaluateExpression(expression) * (resultText.endsWith('%') ? 100 : 1);
  const decimalCount = /\.(\d+)/.exec(resultText)?.[1]?.length ?? 0;
  const roundedResult = Number((result + FLOATING_POINT_TOLERANCE).toFixed(decimalCount));
  return roundedResult !== parseDisplayedNumber(resultText);
}

/** Returns the count of options below the correct option. */
function getAnswerRank({ options, correctIndex }: CalculationProblem): number {
  const answerValue = parseDisplayedNumber(options[correctIndex] ?? '');
  return options.filter((option) => parseDisplayedNumber(option) < answerValue).length;
}

describe.each(CALCULATION_TYPES)('generateCalculationProblem(%s)', (calculationType) => {
  let problems: CalculationProblem[];

  beforeAll(() => {
    problems = createRange(SEED_COUNT).map((seed) =>
      generateCalculationProblem(calculationType, seed),
    );
  });

  function assertForSeeds(checkProblem: (problem: CalculationProblem) => void): void {
    assert(
      property(nat(), (seed) => checkProblem(generateCalculationProblem(calculationType, seed))),
      { numRuns: SEED_COUNT },
    );
  }

  test('returns the same problem for the same seed', () => {
    expect(generateCalculationProblem(calculationType, 7)).toEqual(
      generateCalculationProblem(calculationType, 7),
    );
  });

  test('varies the stem with the seed', () => {
    const stems = new Set(problems.map(({ stem }) => stem));

    expect(stems.size).toBeGreaterThanOrEqual(MIN_DISTINCT_STEM_COUNT);
  });

  test('displays four distinct numeric options', () => {
    assertForSeeds(({ options }) => {
      const values = options.map(parseDisplayedNumber).filter(Number.isFinite);

      expect(new Set(values).size).toBe(OPTION_COUNT);
    });
  });

  test('has exactly one option equal to the result of the solution, at correctIndex', () => {
    assertForSeeds(({ options, correctIndex, solutionSteps }) => {
      const resultText = solutionSteps.at(-1)?.equation.split(' = ').at(-1);
      const matchingIndexes = createRange(options.length).filter(
        (index) => options[index] === resultText,
      );

      expect(matchingIndexes).toEqual([correctIndex]);
    });
  });

  test('displays operands that reproduce the result of each step', () => {
    const equations = problems.flatMap(({ solutionSteps }) =>
      solutionSteps.map(({ equation }) => equation),
    );

    expect(equations.filter(hasArithmeticError)).toEqual([]);
  });

  test('displays no floating-point error', () => {
    expect(problems.filter((problem) => /\.\d{5}/.test(JSON.stringify(problem)))).toEqual([]);
  });

  test('spreads the correct option over the lowest, middle and highest values', () => {
    const answerRanks = problems.map(getAnswerRank);
    const rankShares = createRange(OPTION_COUNT).map(
      (rank) => answerRanks.filter((answerRank) => answerRank === rank).length / SEED_COUNT,
    );

    expect(Math.max(...rankShares)).toBeLessThanOrEqual(MAX_RANK_SHARE);
  });
});
