const path = require('node:path');
const tsx = require('tsx/cjs/api');

const ENV_MODULE_PATH = path.join(__dirname, 'env.ts');

/** Babel plugin that fails a release bundle whose inlined settings the app would reject. */
module.exports = function releaseSettingsPlugin() {
  return {
    name: 'release-settings',
    visitor: {
      CallExpression(call, { filename }) {
        if (filename !== ENV_MODULE_PATH) return;
        const [variables] = call.get('arguments');
        if (!variables?.isObjectExpression()) return;

        const { parseBuildSettings } = tsx.require('./buildSettings.ts', __filename);
        parseBuildSettings(variables.evaluate().value, 'release');
      },
    },
  };
};
