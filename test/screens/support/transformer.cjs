const { createTransformer } = require('babel-jest');
const { presets } = require('../../../app/babel.config');

const [[expoPreset, expoOptions]] = presets;

/** Compiles for Hermes and loads each module on first use, so a test pays only for its screens. */
exports.createTransformer = ({ platform }) =>
  createTransformer({
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
    presets: [[expoPreset, { ...expoOptions, lazyImports: () => true }]],
  });
