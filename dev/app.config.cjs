module.exports = {
  ...require('@tuckreel/frontend/app.config.cjs'),
  platforms: ['android', 'ios', 'web'],
};
