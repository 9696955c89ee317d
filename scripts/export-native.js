// Compiles the iOS and Android bundles, which catches imports that only the web accepts.
import { runCommand } from '../server/commands/run-command.js';
import { runExpo } from './expo/run.js';

// Hermes ships no compiler for Linux on Arm.
const canCompile = process.platform !== 'linux' || process.arch === 'x64';

await runCommand(() =>
  runExpo(
    [
      'export',
      '--platform',
      'ios',
      '--platform',
      'android',
      '--output-dir',
      'dist-native',
      ...(canCompile ? [] : ['--no-bytecode']),
    ],
    {
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://chaabi.example',
    },
  ),
);
