const { readFileSync } = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

/** Makes an asset or plugin path absolute, since Expo would resolve it against dev/. */
function resolveRelativePath(_key, value) {
  const isRelativePath = typeof value === 'string' && value.startsWith('./');
  return isRelativePath ? path.join(ROOT_DIRECTORY, value) : value;
}

const rootConfigJson = readFileSync(path.join(ROOT_DIRECTORY, 'app.json'), 'utf8');

module.exports = JSON.parse(rootConfigJson, resolveRelativePath);
