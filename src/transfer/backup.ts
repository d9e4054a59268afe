import * as v from 'valibot';
import { MAX_FILE_BYTES, MEGABYTE } from '../constants/limits';
import { markBackedUp } from '../domain/backupStatus';
import type { PickedFile } from '../services/types';
import { isFromNewerVersion } from '../storage/documents';
import {
  badgeSchema,
  entrySchema,
  FORMAT_VERSION,
  settingsSchema,
  titleSchema,
} from '../storage/schema';
import type { Library } from '../types/library';
import { utf8Length } from '../utils/bytes';
import { ViewerError } from '../utils/ViewerError';
import { decodeText, readBytes } from './readFile';

const APP = 'reelember';
const FOREIGN =
  'This file is not a Reelember backup. To bring in another service’s export, use “Import history”.';
const CUT_OFF =
  'This backup is cut off or garbled. Try another copy of the file.';

export interface Backup {
  savedAt: string;
  library: Library;
}

const backupSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  savedAt: v.pipe(v.string(), v.isoTimestamp()),
  library: v.object({
    titles: v.array(titleSchema),
    entries: v.array(entrySchema),
    badges: v.array(badgeSchema),
    settings: settingsSchema,
  }),
});

const damaged = (fault: string) =>
  new ViewerError(`This backup is damaged: ${fault}.`);

function idsOf(rows: readonly { id: string }[]): Set<string> {
  const ids = new Set(rows.map(row => row.id));
  if (ids.size < rows.length) {
    throw damaged('it holds the same row twice');
  }
  return ids;
}

function checkBackup(content: unknown): Backup {
  const result = v.safeParse(backupSchema, content, { abortEarly: true });
  if (!result.success) {
    throw damaged(
      `“${v.getDotPath(result.issues[0])}” is missing or not valid`,
    );
  }
  const { savedAt, library } = result.output;
  const titleIds = idsOf(library.titles);
  idsOf(library.entries);
  idsOf(library.badges);
  if (library.entries.some(entry => !titleIds.has(entry.titleId))) {
    throw damaged('an entry has lost its title');
  }
  return { savedAt, library };
}

/** The backup's text. It has passed the checks of a restore, or this throws. */
export function writeBackup(library: Library, savedAt: string): string {
  const content = {
    app: APP,
    version: FORMAT_VERSION,
    savedAt,
    library: markBackedUp(library, savedAt),
  };
  checkBackup(content);
  const text = JSON.stringify(content);
  if (utf8Length(text) > MAX_FILE_BYTES) {
    throw new ViewerError(
      `Not saved: this backup would pass ${MAX_FILE_BYTES / MEGABYTE} MB, more than can be restored. “Export as CSV” has no such limit.`,
    );
  }
  return text;
}

function parseJson(bytes: Uint8Array): unknown {
  const opening = String.fromCharCode(...bytes.subarray(0, 40));
  const refusal = opening.includes(`"${APP}"`) ? CUT_OFF : FOREIGN;
  const text = decodeText(bytes, refusal);
  try {
    return JSON.parse(text);
  } catch {
    throw new ViewerError(refusal);
  }
}

export async function readBackup(file: PickedFile): Promise<Backup> {
  const content = parseJson(await readBytes(file));
  if (!v.is(v.object({ app: v.literal(APP) }), content)) {
    throw new ViewerError(FOREIGN);
  }
  if (isFromNewerVersion(content)) {
    throw new ViewerError(
      'This backup comes from a newer version of Reelember. Update the app, then restore it.',
    );
  }
  return checkBackup(content);
}
