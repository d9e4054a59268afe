import Papa from 'papaparse';
import { formatCount } from '../../../utils/format';
import { ViewerError } from '../../../utils/ViewerError';
import type { Reading } from '../reading';

export type Row = string[];

const HEAD = { characters: 50_000, rows: 50 };
/** Also the longest row that is sure to be read. */
const SLICE_CHARACTERS = 500_000;

// papaparse's own guess is quadratic on Hermes. Splitting on LF also reads CRLF and a mix of the
// two, since cells are trimmed.
const newlineOf = (text: string) =>
  /\r+\n|\r|\n/.exec(text.slice(0, HEAD.characters))?.[0] === '\r'
    ? '\r'
    : '\n';

/** People type `Alien, "Good, but loud"`, where the space would hide the quotes from the parser. */
function closeUpQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) {
    return text;
  }
  const edge = `[${delimiter}\\r\\n]`;
  const quoted = '"[^"]*(?:""[^"]*)*"';
  const cell = new RegExp(`(^|${edge}) *(${quoted})(?= *(?:${edge}|$))`, 'g');
  return text.replace(cell, '$1$2');
}

/** The first rows, among which the header is looked for. */
export const headRows = (text: string, delimiter: string): Row[] =>
  Papa.parse<Row>(closeUpQuotes(text.slice(0, HEAD.characters), delimiter), {
    delimiter,
    newline: newlineOf(text),
    preview: HEAD.rows,
  }).data;

export const rowError = (index: number, problem: string) =>
  new ViewerError(`Row ${formatCount(index + 1)} ${problem}`);

/** Hands over the rows a slice at a time, with the index of each slice's first row. */
export function parseRows(
  text: string,
  delimiter: string,
  reading: Reading,
  take: (rows: Row[], firstIndex: number) => void,
): Promise<void> {
  let rowCount = 0;

  async function takeSlice({ data, errors, meta }: Papa.ParseResult<Row>) {
    // A row that the slice cuts in two is parsed again with the next slice.
    const broken = errors.find(({ row = 0 }) => row < data.length);
    const isEndless =
      data.length === 0 && text.length - meta.cursor > SLICE_CHARACTERS;
    if (broken || isEndless) {
      throw rowError(
        rowCount + (broken?.row ?? 0),
        broken
          ? 'has a quotation mark that is out of place or never closed. The file may be cut off.'
          : 'is too long to read. It may have a quotation mark that is never closed.',
      );
    }
    take(data, rowCount);
    rowCount += data.length;
    await reading.onProgress(meta.cursor / text.length);
  }

  return new Promise((resolve, reject) => {
    const input = closeUpQuotes(text, delimiter);
    let slicesLeft = Math.ceil(input.length / SLICE_CHARACTERS);
    const config: Papa.ParseConfig<Row> &
      Pick<Papa.ParseLocalConfig<Row>, 'chunk' | 'chunkSize'> = {
      delimiter,
      newline: newlineOf(text),
      chunkSize: SLICE_CHARACTERS,
      chunk(results, parser) {
        parser.pause();
        takeSlice(results)
          .then(() => (--slicesLeft > 0 ? parser.resume() : resolve()))
          .catch(reject);
      },
    };
    Papa.parse<Row>(input, config);
  });
}
