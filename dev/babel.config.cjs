module.exports = require('@tuckreel/frontend/babel.config.cjs');
