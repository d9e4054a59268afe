/** "Episode" in the languages that exports come in, as folded text. */
export const EPISODE_WORD = `(?:${[
  'episod(?:e|io)?',
  'folge',
  'aflevering',
  'odcinek',
  'bolum',
  'jakso',
  'avsnitt',
  'エピソード'.normalize('NFD'),
].join('|')})`;

const JOINT = ': ';

/** Splits "Series: Season: Episode". A French colon, spaced on both sides, is part of a name. */
export const splitName = (name: string) => name.split(/(?<! ): /);

export const joinParts = (parts: string[], count: number) =>
  parts.slice(0, count).join(JOINT);

// Bounds the work on a row that is nothing but colons.
const MOST_PARTS_IN_A_SERIES = 6;

/** The longest run of leading parts, short of them all, that passes the test. */
export function longestPrefix(
  parts: string[],
  isSeries: (prefix: string) => boolean,
): string | undefined {
  const most = Math.min(parts.length - 1, MOST_PARTS_IN_A_SERIES);
  for (let count = most; count > 0; count--) {
    if (isSeries(joinParts(parts, count))) {
      return joinParts(parts, count);
    }
  }
  return undefined;
}
