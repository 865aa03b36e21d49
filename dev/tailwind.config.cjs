module.exports = require('@tuckreel/frontend/tailwind.config.cjs');
