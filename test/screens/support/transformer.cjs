const { closeSync, existsSync, mkdirSync, openSync, readFileSync } = require('node:fs');
const path = require('node:path');
const babelJest = require('babel-jest');
const { tryLock } = require('fs-native-extensions');
const writeFileAtomic = require('write-file-atomic');
const { presets } = require('../../../app/babel.config');

const [[expoPreset, expoOptions]] = presets;

const pause = (ms) => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, ms);

/** Compiles for Hermes and loads each module on first use, so a test pays only for its screens. */
const compilerFor = (platform) =>
  babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
    presets: [[expoPreset, { ...expoOptions, lazyImports: () => true }]],
  });

/** Workers need the same modules at the same moment, so one compiles while the others wait. */
function madeOnce(file, make) {
  mkdirSync(path.dirname(file), { recursive: true });
  const lock = openSync(`${file}.lock`, 'a+');
  try {
    while (!tryLock(lock)) pause(2);
    if (!existsSync(file)) writeFileAtomic.sync(file, JSON.stringify(make()), { fsync: false });
    return JSON.parse(readFileSync(file));
  } finally {
    closeSync(lock);
  }
}

/** Jest keeps a cache for each platform, though only code that names EXPO_OS compiles differently. */
exports.createTransformer = ({ platform }) => {
  const [own, common] = [compilerFor(platform), compilerFor('ios')];
  const compilerOf = (source) => (source.includes('EXPO_OS') ? own : common);
  const getCacheKey = (source, file, options) =>
    compilerOf(source).getCacheKey(source, file, { ...options, configString: '' });
  return {
    canInstrument: true,
    getCacheKey,
    process: (source, file, options) =>
      madeOnce(
        path.join(options.config.cacheDirectory, 'compiled', getCacheKey(source, file, options)),
        () => compilerOf(source).process(source, file, options),
      ),
  };
};
