const { existsSync, mkdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const writeFileAtomic = require('write-file-atomic');

/** Writes a file of generated/, unless it is unchanged: tools watch them, and cache by their dates. */
exports.writeGenerated = (name, content) => {
  const file = path.join(__dirname, 'generated', name);
  if (existsSync(file) && readFileSync(file).equals(Buffer.from(content))) return;
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileAtomic.sync(file, content);
};
