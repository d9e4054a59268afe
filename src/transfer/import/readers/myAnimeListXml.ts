import { XMLParser } from 'fast-xml-parser';
import * as v from 'valibot';
import { ViewerError } from '../../../utils/ViewerError';
import type { Reading } from '../reading';

const fields = v.record(v.string(), v.string());

// The parser forgives broken tags, and the shape of its result gives them away.
const sliceSchema = v.strictObject({
  list: v.strictObject({
    myinfo: v.optional(v.union([fields, v.literal('')])),
    anime: v.optional(v.array(fields), []),
    manga: v.optional(v.unknown()),
  }),
});

const parser = new XMLParser({
  parseTagValue: false,
  isArray: tag => tag === 'anime',
});

const damaged = () =>
  new ViewerError(
    'This MyAnimeList file is damaged or cut off. Export it again.',
  );

function parseSlice(xml: string) {
  try {
    return v.parse(sliceSchema, parser.parse(`<list>${xml}</list>`)).list;
  } catch {
    throw damaged();
  }
}

const ITEMS_PER_SLICE = 100;

/** Where each item ends. A comment inside CDATA can hold anything, an end tag included. */
function itemEnds(xml: string): number[] {
  const ends: number[] = [];
  const landmark = /<!\[CDATA\[|<\/(?:anime|manga)>/g;
  for (let found = landmark.exec(xml); found; found = landmark.exec(xml)) {
    if (found[0].startsWith('</')) {
      ends.push(landmark.lastIndex);
    } else {
      const close = xml.indexOf(']]>', landmark.lastIndex);
      landmark.lastIndex = close < 0 ? xml.length : close;
    }
  }
  return ends;
}

/** The fields of each anime, parsed a slice at a time. Undefined for any other kind of XML. */
export async function animeIn(
  text: string,
  reading: Reading,
): Promise<Record<string, string>[] | undefined> {
  const root = /<myanimelist\b[^<>]*>/.exec(text);
  if (!root) {
    return undefined;
  }
  const rootEnd = text.lastIndexOf('</myanimelist>');
  if (rootEnd < 0) {
    throw damaged();
  }
  const xml = text.slice(root.index + root[0].length, rootEnd).trim();
  const ends = itemEnds(xml);
  reading.countRows(ends.length);
  // The last slice takes whatever follows the last item.
  ends.pop();

  const list: Record<string, string>[] = [];
  for (
    let start = 0, count = ITEMS_PER_SLICE;
    start < xml.length;
    count += ITEMS_PER_SLICE
  ) {
    await reading.onProgress(start / xml.length);
    const end = ends[count - 1] ?? xml.length;
    const { anime, manga } = parseSlice(xml.slice(start, end));
    if (manga !== undefined) {
      throw new ViewerError(
        'This is a manga list. On MyAnimeList, export the Anime List instead.',
      );
    }
    list.push(...anime);
    start = end;
  }
  return list;
}
