const { existsSync } = require('node:fs');
const { getConfig } = require('expo/config');

const ENV_PATH = `${__dirname}/../../../.env`;
if (existsSync(ENV_PATH)) process.loadEnvFile(ENV_PATH);

const { exp } = getConfig(`${__dirname}/..`, { skipPlugins: true });

module.exports = {
  ...exp,
  platforms: [...exp.platforms, 'web'],
  web: { output: 'single' },
  extra: { ...exp.extra, hasJanus: Boolean(process.env.JANUS_URL) },
};
