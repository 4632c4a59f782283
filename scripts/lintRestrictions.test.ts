import { execFileSync } from 'node:child_process';

const OFFLINE_MESSAGE = 'makes no network requests';

/** Each case is a file path, its code, and a part of the expected message. */
const REJECTED_CASES = [
  ['index.tsx', 'fetch(url);', OFFLINE_MESSAGE],
  ['src/state/example.ts', 'globalThis.fetch(url);', OFFLINE_MESSAGE],
  ['src/screens/Example.tsx', 'new XMLHttpRequest();', OFFLINE_MESSAGE],
  ['src/adapters/example.ts', 'new WebSocket(url);', OFFLINE_MESSAGE],
  ['src/adapters/example.ts', 'file.upload(url);', OFFLINE_MESSAGE],
  ['src/adapters/example.ts', "import { DownloadTask } from 'expo-file-system';", OFFLINE_MESSAGE],
  ['src/adapters/example.ts', "import { fetch } from 'expo/fetch';", OFFLINE_MESSAGE],
  ['src/adapters/example.ts', "import { kitApi } from 'expo-iap';", OFFLINE_MESSAGE],
  ['src/adapters/example.ts', "import { verifyPurchase } from 'expo-iap';", OFFLINE_MESSAGE],
  [
    'src/adapters/example.ts',
    "import { verifyPurchaseWithProvider } from 'expo-iap';",
    OFFLINE_MESSAGE,
  ],
  ['src/adapters/example.ts', "import * as iap from 'expo-iap';", OFFLINE_MESSAGE],
  [
    'src/adapters/example.ts',
    "import { getExpoPushTokenAsync } from 'expo-notifications';",
    'push service',
  ],
  ['index.tsx', "import './dev/DevShell';", 'must not import tooling'],
  ['src/app/Example.tsx', "import '../../test/renderApp';", 'must not import tooling'],
  ['src/app/Example.tsx', "import '../adapters/mmkvStorage';", 'src/app must not import'],
  ['src/core/example.ts', "import 'react';", 'src/core may import only'],
  ['src/core/example.ts', "import '../state/hooks';", 'src/core must not import'],
  ['src/ui/Example.tsx', "import '../state/hooks';", 'src/ui must not import'],
  ['src/state/example.ts', "import '../screens/navigation';", 'src/state must not import'],
  ['src/screens/Example.tsx', "import '../services/Clock';", 'src/screens must not import'],
  ['src/screens/Example.tsx', "import '../../content/contentPack';", 'Only entry points'],
];

const ACCEPTED_CASES = [
  ['index.tsx', "import './src/adapters/mmkvStorage';"],
  ['src/adapters/example.ts', "import { requestPurchase } from 'expo-iap';"],
  ['src/screens/Example.tsx', "import '../state/hooks';"],
];

const snippets = [...REJECTED_CASES, ...ACCEPTED_CASES].map(([filePath, code]) => ({
  filePath,
  code,
}));
let messagesBySnippet: string[][];

beforeAll(() => {
  const output = execFileSync(process.execPath, ['test/lint/lintSnippets.mjs'], {
    input: JSON.stringify(snippets),
    encoding: 'utf8',
  });
  messagesBySnippet = JSON.parse(output);
});

function getMessages(filePath: string, code: string) {
  const index = snippets.findIndex(
    (snippet) => snippet.filePath === filePath && snippet.code === code,
  );
  return messagesBySnippet[index];
}

test.each(REJECTED_CASES)('in %s, lint rejects %s', (filePath, code, expectedMessage) => {
  expect(getMessages(filePath, code)).toContainEqual(expect.stringContaining(expectedMessage));
});

test.each(ACCEPTED_CASES)('in %s, lint accepts %s', (filePath, code) => {
  expect(getMessages(filePath, code)).toEqual([]);
});
