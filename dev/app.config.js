const { readFileSync } = require('node:fs');

/** Expo resolves asset paths against the project root, which here is dev/. */
function rebaseAssetPath(_key, value) {
  return typeof value === 'string' ? value.replace(/^\.\/assets\//, '../assets/') : value;
}

module.exports = JSON.parse(readFileSync(require.resolve('../app.json'), 'utf8'), rebaseAssetPath);
