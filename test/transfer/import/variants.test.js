import moment from 'moment';
import Papa from 'papaparse';
import { entriesCsv, titlesCsv } from '../../../src/transfer/csvExport';
import { aFile } from '../../support/builders';
import {
  contentOf,
  importAll,
  READABLE_SAMPLES,
  sample,
  sampleText,
} from './support';

const write = (rows, config) =>
  `${Papa.unparse(rows, { newline: '\n', ...config })}${config?.newline ?? '\n'}`;

const eachCell = (change, config) => rows =>
  write(
    rows.map(row => row.map(change)),
    config,
  );

const datesAs = format =>
  eachCell(cell =>
    cell.replace(/^\d{4}-\d\d-\d\d/, day => moment.utc(day).format(format)),
  );

const VARIANTS = {
  semicolons: rows => write(rows, { delimiter: ';' }),
  tabs: rows => write(rows, { delimiter: '\t' }),
  'a space after each comma': rows =>
    write(rows, { delimiter: ', ', quotes: cell => cell.includes(',') }),
  'every cell quoted': rows => write(rows, { quotes: true }),
  'CRLF and a byte-order mark': rows =>
    `\uFEFF${write(rows, { newline: '\r\n' })}`,
  'CR alone': rows => write(rows, { newline: '\r' }),
  'mixed line ends': rows =>
    rows
      .map((row, index) => write([row], { newline: index % 2 ? '\n' : '\r\n' }))
      .join(''),
  'no last line end': rows => write(rows).trimEnd(),
  'a header in capitals': ([header, ...rows]) =>
    write([header.map(name => `${name.toUpperCase()} `), ...rows]),
  'columns in reverse': rows => write(rows.map(row => [...row].reverse())),
  'another column': rows => write(rows.map(row => [...row, 'Extra'])),
  'empty rows': rows =>
    write(rows.flatMap(row => [row, [' '], row.map(() => '')])),
  'a title above the header': rows => `sep=,\nFilm\n\n${write(rows)}`,
  'a row of totals': rows => write([...rows, ['Total', '12']]),
  'a code fence': rows => `\`\`\`csv\n${write(rows)}\`\`\`\n`,
  'decimal commas': eachCell(cell => cell.replace(/^(\d)\.(\d)$/, '$1,$2'), {
    delimiter: ';',
  }),
  'separate accents': eachCell(cell => cell.normalize('NFD')),
  'dates like 31.01.2024': datesAs('DD.MM.YYYY'),
  'dates like 1/31/24': datesAs('M/D/YY'),
  'dates like 31 Jan 2024': datesAs('D MMM YYYY'),
};

const exported = toCsv => async () =>
  toCsv((await importAll(READABLE_SAMPLES.map(sample))).library);

const FILES = [
  ...READABLE_SAMPLES.filter(name => name.endsWith('.csv')).map(name => [
    name,
    () => sampleText(name),
  ]),
  ['our entries', exported(entriesCsv)],
  ['our titles', exported(titlesCsv)],
  [
    'a spreadsheet',
    () =>
      'Title,Year,Date,Rating,Note\nCafé,2021,2024-01-20,3.5,"Slow, then\nfast"\nSwan,,2024-02-03,,\n',
  ],
];

async function resultOf(text) {
  const { library, summary } = await importAll([aFile('FILE.CSV', text)]);
  return [summary.source, ...contentOf(library)];
}

describe.each(FILES)('%s', (_, load) => {
  let rows;
  let clean;

  beforeAll(async () => {
    const text = await load();
    rows = Papa.parse(text, { delimiter: ',', skipEmptyLines: true }).data;
    clean = await resultOf(text);
  });

  test.each(Object.keys(VARIANTS))('gives the same with %s', async variant => {
    expect(await resultOf(VARIANTS[variant](rows))).toEqual(clean);
  });
});
