// The import plugin's own rule finds cycles between files. Folders can lean on each other without one.
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

const ROOT = path.join(import.meta.dirname, '../..');
// An `import()` with an asterisk before it names a type in a comment.
const OWN_IMPORT = /^(?:(?:import|export)\b[^;'=]*|[^*\n]*\bimport\()'((?:\.|#domain\/)[^']*)'/gm;
const NOT_SOURCE = /^(node_modules|generated|dist.*|android|ios|\..*)$/;

function importedFolder(file, specifier) {
  const target = specifier.startsWith('#')
    ? path.join(ROOT, specifier.slice(1))
    : path.resolve(path.dirname(file), specifier);
  return existsSync(path.join(target, 'index.js')) ? target : path.dirname(target);
}

/**
 * The two neighbours that an import joins: `a/b` and `a/d` for one from `a/b/c` to `a/d/e`. A
 * folder's own files are one more neighbour of its subfolders.
 */
function neighboursOf(file, specifier) {
  const ends = [path.dirname(file), importedFolder(file, specifier)].map((folder) =>
    path.relative(ROOT, folder).split(path.sep),
  );
  const [from, to] = ends;
  const parting = [...from, null].findIndex((name, depth) => name !== to[depth]);
  return ends.map((names) => names.slice(0, parting + 1).join('/'));
}

const sourcesIn = (folder) =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => {
      const file = path.join(folder, entry.name);
      return entry.isDirectory() ? sourcesIn(file) : file;
    })
    .filter((file) => file.endsWith('.js'));

function readFolderImports() {
  const imports = new Map();
  for (const file of sourcesIn(ROOT)) {
    for (const [, specifier] of readFileSync(file, 'utf8').matchAll(OWN_IMPORT)) {
      const [from, to] = neighboursOf(file, specifier);
      imports.set(from, (imports.get(from) ?? new Set()).add(to));
    }
  }
  return imports;
}

let folderImports;

/** The shortest chain of imports from one folder to another, if there is one. */
function chainBetween(start, end) {
  folderImports ??= readFolderImports();
  const chains = new Map([[start, [start]]]);
  for (const [folder, chain] of chains) {
    for (const next of folderImports.get(folder) ?? []) {
      if (!chains.has(next)) chains.set(next, [...chain, next]);
    }
  }
  return chains.get(end);
}

/** @type {import('eslint').Rule.RuleModule} */
export const noFolderCycles = {
  meta: { type: 'problem', messages: { cycle: 'Folders import each other: {{chain}}.' } },
  create: (context) => ({
    '[source.value=/^[.#]/]'({ source }) {
      const [from, to] = neighboursOf(context.filename, source.value);
      const back = from !== to && chainBetween(to, from);
      if (!back) return;
      const chain = [from, ...back].join(' → ');
      context.report({ node: source, messageId: 'cycle', data: { chain } });
    },
  }),
};
