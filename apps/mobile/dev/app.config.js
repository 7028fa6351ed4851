const { getConfig } = require('expo/config');

const { exp } = getConfig(`${__dirname}/..`, { skipPlugins: true });

module.exports = { ...exp, platforms: [...exp.platforms, 'web'], web: { output: 'single' } };
