import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, statSync } from 'node:fs';

const HERMES_COMPILERS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const run = (program: string, ...args: string[]) =>
  execFileSync(program, args, { stdio: 'inherit' });

function bundle(platform: string): string {
  const folder = `build/${platform}`;
  const output = `${folder}/index.bundle`;
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  run(
    process.execPath,
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in a native release build, where Hermes does the shrinking.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${output}`,
    `--sourcemap-output=${output}.map`,
    `--assets-dest=${folder}`,
  );
  return output;
}

function compile(source: string) {
  const host = `${process.platform}-${process.arch}`;
  const compiler = HERMES_COMPILERS[host];
  if (compiler === undefined) {
    console.warn(
      `${source} was not compiled: there is no hermesc for ${host}.`,
    );
    return;
  }
  const output = `${source}.hbc`;
  run(
    `node_modules/hermes-compiler/hermesc/${compiler}`,
    '-O',
    '-w',
    '-emit-binary',
    `-out=${output}`,
    source,
  );
  console.log(`${output}: ${statSync(output).size} bytes`);
}

for (const platform of ['android', 'ios']) {
  compile(bundle(platform));
}
