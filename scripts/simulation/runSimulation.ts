import { contentPack } from '../../content/contentPack';
import { createContentIndex } from '../../src/core/content/contentIndex';
import { reportErrors } from '../reportErrors';
import { checkReadinessRange } from './checkReadinessRange';
import { checkTopicReach } from './checkTopicReach';
import { printForecastTable, printRecallTable } from './printComparisons';

const contentIndex = createContentIndex(contentPack);
const { practiceItems } = contentIndex;
const questions = contentIndex.practiceItemsByMode.mcq;

console.log(
  `Simulating model learners on ${practiceItems.length} practice items, of which ${questions.length} are questions. These are not outcomes for people.\n`,
);
const errors = [...checkTopicReach(contentIndex), ...checkReadinessRange(contentIndex)];
printRecallTable(contentIndex, 'all practice items', practiceItems);
printRecallTable(contentIndex, 'the questions alone', questions);
printForecastTable(contentIndex);
reportErrors('Simulation', errors);
