// Loaded into the embedded database's thread, where a test's own mocks cannot reach.
const fs = require('node:fs');
const { getEnvironmentData } = require('node:worker_threads');

const { syncs, isFull } = getEnvironmentData('watched disk');
const { fsyncSync, writeSync } = fs;

fs.fsyncSync = (descriptor) => {
  Atomics.add(syncs, 0, 1);
  return fsyncSync(descriptor);
};

fs.writeSync = (...args) => {
  if (!Atomics.load(isFull, 0)) return writeSync(...args);
  throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
};
