import { execFileSync } from 'node:child_process';

/** Runs a script with Node's compiler and without, since a phone's Hermes interprets JavaScript. */
export function runCompiledAndInterpreted(script) {
  for (const flags of [[], ['--jitless', '--no-expose-wasm']]) {
    console.log(['node', ...flags].join(' '));
    execFileSync(process.execPath, [...flags, script], { stdio: 'inherit' });
  }
}
