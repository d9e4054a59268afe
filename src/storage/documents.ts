import * as v from 'valibot';
import { ViewerError } from '../utils/ViewerError';
import { FORMAT_VERSION } from './schema';
import type { StoredTexts } from './types';

const createCorruptionError = (key: string, fault: string) =>
  new ViewerError(`Part of your library (“${key}”) ${fault}.`);

export const unexpected = (key: string) =>
  createCorruptionError(key, 'does not hold what it should');

/** Takes its fields as JSON text, so that rows are serialised only once. */
export const writeDocument = (key: string, fields: string) =>
  `{"version":${FORMAT_VERSION},"key":"${key}",${fields}}`;

function parse(key: string, text: string | null | undefined): unknown {
  if (!text) {
    throw createCorruptionError(key, 'is missing');
  }
  try {
    return JSON.parse(text);
  } catch {
    throw createCorruptionError(key, 'is cut short or garbled');
  }
}

export function readDocument<Schema extends v.GenericSchema>(
  texts: StoredTexts,
  key: string,
  schema: Schema,
): v.InferOutput<Schema> {
  const parsed = parse(key, texts[key]);
  if (isFromNewerVersion(parsed)) {
    throw new ViewerError(
      'Your library was saved by a newer version of Reelember. Update the app to open it.',
    );
  }
  const body = v.safeParse(schema, parsed);
  if (
    !body.success ||
    !v.is(
      v.object({ version: v.literal(FORMAT_VERSION), key: v.literal(key) }),
      parsed,
    )
  ) {
    throw unexpected(key);
  }
  return body.output;
}

const newerSchema = v.object({
  version: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)),
});

export const isFromNewerVersion = (parsed: unknown): boolean =>
  v.is(newerSchema, parsed);
