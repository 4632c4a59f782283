const { readFileSync } = require('node:fs');

/** Expo resolves asset and plugin paths against the project root, which here is dev/. */
function rebaseRelativePath(_key, value) {
  return typeof value === 'string' ? value.replace(/^\.\//, '../') : value;
}

const rootConfigJson = readFileSync(require.resolve('../app.json'), 'utf8');

module.exports = JSON.parse(rootConfigJson, rebaseRelativePath);
