import { resolve } from 'node:path';
import tests from '../../playwright.config';

export default {
  ...tests,
  testDir: '.',
  webServer: { ...tests.webServer[0], cwd: resolve(__dirname, '../..') },
};
