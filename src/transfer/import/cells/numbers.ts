import {
  EPISODES_RANGE,
  MINUTES_RANGE,
  PROGRESS_RANGE,
  RUNTIME_RANGE,
  YEAR_RANGE,
  type Range,
} from '../../../constants/limits';
import type { Tally } from '../reading';

/** Also reads "3,5", "1,200" and full-width digits. NaN for anything else. */
export function parseNumber(cell: string): number {
  const number = Number(cell);
  return Number.isNaN(number)
    ? Number(
        cell
          .normalize('NFKC')
          .replace(/[, '](?=\d{3}$)/, '')
          .replace(',', '.'),
      )
    : number;
}

export const isNumber = (cell: string) =>
  cell.trim() !== '' && !Number.isNaN(parseNumber(cell));

const wholeReader =
  ({ min, max }: Range, what: string) =>
  (cell: string, tally: Tally): number | undefined => {
    const number = parseNumber(cell);
    // Exports write 0 for "unknown".
    if (cell === '' || (number === 0 && min > 0)) {
      return undefined;
    }
    return Number.isInteger(number) && number >= min && number <= max
      ? number
      : tally.skip(`Unreadable ${what}`);
  };

export const readYear = wholeReader(YEAR_RANGE, 'years');
export const readMinutes = wholeReader(RUNTIME_RANGE, 'running times');
export const readEpisodeMinutes = wholeReader(MINUTES_RANGE, 'running times');
export const readEpisodes = wholeReader(EPISODES_RANGE, 'episode counts');
export const readProgress = wholeReader(PROGRESS_RANGE, 'episode counts');

const MAX_STARS = 5;

/** Stars from a rating that carries its own scale: "8/10", "80%", "4 stars" or "★★★½". */
function parseScaledRating(cell: string): number {
  const [, drawn = '', half = ''] =
    /^([★⭐*]{0,5})(½?)☆*$/.exec(cell.replace(/\uFE0F/g, '')) ?? [];
  if (drawn || half) {
    return drawn.length + half.length / 2;
  }
  const [, points, scale] =
    /^([\d.,]+) ?(?:\/|out of) ?(\d+)$/i.exec(
      cell.replace(/%$/, '/100').replace(/stars?$/i, `/${MAX_STARS}`),
    ) ?? [];
  return points ? (parseNumber(points) * MAX_STARS) / Number(scale) : NaN;
}

/** Half stars from a rating out of `scale`. */
export function readStars(
  cell: string,
  scale: number,
  tally: Tally,
): number | undefined {
  const points = parseNumber(cell);
  if (points === 0) {
    return undefined;
  }
  const exact = Number.isNaN(points)
    ? parseScaledRating(cell)
    : (points * MAX_STARS) / scale;
  const stars = Math.round(exact * 2) / 2;
  if (!(stars > 0 && exact <= MAX_STARS)) {
    return tally.skip('Unreadable ratings');
  }
  if (stars !== exact) {
    tally.skip('Fractions finer than half a star');
  }
  return stars;
}
