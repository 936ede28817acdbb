require('tsx/cjs');
const appConfig = require('../../apps/mobile/app.config.ts').default;

module.exports = {
  ...appConfig,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
