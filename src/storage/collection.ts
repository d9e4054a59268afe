import * as v from 'valibot';
import { readDocument, unexpected, writeDocument } from './documents';
import type { Page, Row } from './pages';
import type { StoredTexts } from './types';

// A collection is one document under its own name. Once it outgrows a page, that document
// lists numbered pages instead, and they hold the rows.

const pageKey = (name: string, number: number) => `${name}:${number}`;

const isPaged = (pages: readonly Page[]) => pages.length > 1;

export const collectionKeys = (name: string, pages: readonly Page[]) =>
  isPaged(pages)
    ? [name, ...pages.map(page => pageKey(name, page.number))]
    : [name];

const contentsSchema = v.object({
  pages: v.pipe(
    v.array(v.number()),
    v.check(
      numbers => numbers.length > 1 && new Set(numbers).size === numbers.length,
    ),
  ),
});

export function readCollection<T extends Row>(
  texts: StoredTexts,
  name: string,
  rowSchema: v.GenericSchema<T>,
): Page<T>[] {
  // Rows were checked when they came in. Checking them all again would quadruple launch time.
  const looksLikeRows = (rows: unknown) =>
    Array.isArray(rows) && (rows.length === 0 || v.is(rowSchema, rows[0]));
  const rowsSchema = v.pipe(
    v.object({ count: v.number(), rows: v.custom<T[]>(looksLikeRows) }),
    v.check(({ count, rows }) => count === rows.length),
  );
  const head = readDocument(texts, name, v.union([rowsSchema, contentsSchema]));
  const pages =
    'rows' in head
      ? [{ number: 1, rows: head.rows }]
      : head.pages.map(number => ({
          number,
          rows: readDocument(texts, pageKey(name, number), rowsSchema).rows,
        }));

  const listed = new Set(collectionKeys(name, pages));
  if (
    Object.keys(texts).some(
      key => key.startsWith(name) && texts[key] && !listed.has(key),
    )
  ) {
    throw unexpected(name);
  }
  return pages;
}

function writeRows(key: string, page: Page | undefined): [string, string] {
  const rows = page?.rows ?? [];
  return [
    key,
    writeDocument(
      key,
      `"count":${rows.length},"rows":${page?.changedJson ?? JSON.stringify(rows)}`,
    ),
  ];
}

/** The documents, as key and text, that turn the stored pages into the new ones. */
export function writeCollection(
  name: string,
  stored: readonly Page[],
  pages: readonly Page[],
): [string, string][] {
  if (!isPaged(pages)) {
    return [writeRows(name, pages[0])];
  }
  const changed = isPaged(stored)
    ? pages.filter(page => page.changedJson)
    : pages;
  return [
    [
      name,
      writeDocument(
        name,
        `"pages":${JSON.stringify(pages.map(page => page.number))}`,
      ),
    ],
    ...changed.map(page => writeRows(pageKey(name, page.number), page)),
  ];
}
