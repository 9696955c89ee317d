// Installs the dependencies when they are missing, so that a fresh clone needs one command.
import { spawnSync } from 'node:child_process';

const npm = (args, stdio) =>
  spawnSync(process.execPath, [process.env.npm_execpath, ...args], { stdio }).status;

if (npm(['ls', '--include=dev'], 'ignore') !== 0) {
  console.log('Installing dependencies (a minute or two)…');
  process.exitCode = npm(['ci', '--include=dev', '--ignore-scripts'], 'inherit');
}
