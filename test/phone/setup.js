import '@shopify/flash-list/jestSetup';
import { NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { databases, disk, native } from './nativeModules';

Object.assign(NativeModules, native);

// Without this hook, get-random-values takes Jest for a remote debugger and skips its module.
global.nativeCallSyncHook = () => {};

// React Native loads its parts on first use, and with a cold cache each is compiled then.
jest.setTimeout(120_000);

// The modal date picker still passes this prop to the picker that it wraps.
const { warn } = console;
jest.spyOn(console, 'warn').mockImplementation((...parts) => {
  if (!String(parts[0]).includes('`onChange` is deprecated')) {
    warn(...parts);
  }
});

afterEach(() => {
  for (const method of Object.values(native).flatMap(Object.values)) {
    method.mockRestore?.();
  }
  disk.clear();
  databases.clear();
  setTimeZone('UTC');
});
