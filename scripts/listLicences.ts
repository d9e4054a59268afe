// Writes the list that the Licences screen shows. Run it when a dependency changes.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../package.json';

const copyrightIn = (file: string) =>
  /^\W*(Copyright (?:\(c\)|©|\d).*)$/im
    .exec(readFileSync(file, 'utf8'))?.[1]
    ?.replace(/ ?[<(]\S*[@/]\S*[>)]/g, '')
    .trim() ?? '';

function describePackage(name: string) {
  const folder = join('node_modules', name);
  const { license }: { license: string } = JSON.parse(
    readFileSync(join(folder, 'package.json'), 'utf8'),
  );
  const notice = readdirSync(folder).find(file => /^licen[cs]e/i.test(file));
  return {
    name,
    licence: license,
    copyright: notice ? copyrightIn(join(folder, notice)) : '',
  };
}

const licences = [
  {
    name: 'Inter Tight',
    licence: 'OFL-1.1',
    copyright: copyrightIn('assets/fonts/OFL.txt'),
  },
  {
    name: 'Material Design Icons',
    licence: 'Apache-2.0',
    copyright: 'Pictogrammers',
  },
  ...Object.keys(dependencies).map(describePackage),
];

writeFileSync(
  'src/constants/licences.json',
  `${JSON.stringify(licences, null, 2)}\n`,
);
