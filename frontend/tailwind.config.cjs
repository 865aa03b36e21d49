const { THEMES } = require('./theme/themes.js');

const colorTokens = Object.keys(THEMES.light.colors);

module.exports = {
  // Absolute, because the dev project reuses this file from another directory.
  content: [`${__dirname}/{app,components,screens,theme}/**/*.jsx`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorTokens.map((token) => [token, `var(--color-${token})`])),
    },
    fontFamily: {
      inter: 'Inter-Regular',
      'inter-medium': 'Inter-Medium',
      'inter-semibold': 'Inter-SemiBold',
      'inter-bold': 'Inter-Bold',
    },
  },
};
