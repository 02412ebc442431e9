import { runExpo } from './expo';

// Bundling catches imports that only the web accepts. Hermes's compiler has no build for Arm Linux.
const platforms = ['--platform', 'android', '--platform', 'ios'];
await runExpo(['export', ...platforms, '--no-bytecode', '--output-dir', '.expo/phone']);
