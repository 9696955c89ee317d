const { colors } = require('./src/constants/theme');

module.exports = {
  content: ['./App.js', './src/**/*.js'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { colors },
};
