// Reads a JSON array of { filePath, code } from stdin, and prints the lint messages of each one.
// It runs as a child process because Jest cannot load eslint.config.mjs.
import { stdin, stdout } from 'node:process';
import { json } from 'node:stream/consumers';

import { ESLint } from 'eslint';
import typescript from 'typescript-eslint';

// The restriction rules need no type information, which takes far longer to load.
const eslint = new ESLint({
  overrideConfig: typescript.configs.disableTypeChecked,
  ruleFilter: ({ ruleId }) => ruleId.startsWith('no-restricted-'),
});

const messagesBySnippet = [];
for (const { filePath, code } of await json(stdin)) {
  const [result] = await eslint.lintText(code, { filePath });
  messagesBySnippet.push(result.messages.map(({ message }) => message));
}
stdout.write(JSON.stringify(messagesBySnippet));
