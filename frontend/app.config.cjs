const { version } = require('./package.json');

module.exports = { name: 'Tuckreel', slug: 'tuckreel', scheme: 'tuckreel', version };
