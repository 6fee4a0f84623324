const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

function preferNativeEntry(manifest) {
  return typeof manifest['react-native'] === 'string'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;
}

module.exports = (request, options) =>
  resolveWithReanimated(request, { ...options, packageFilter: preferNativeEntry });
