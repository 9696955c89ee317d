const { colors } = require('./src/constants/theme');

module.exports = {
  content: ['./App.js', './src/**/*.js'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // A finger would leave whatever it last touched looking hovered.
  future: { hoverOnlyWhenSupported: true },
  theme: { colors },
};
