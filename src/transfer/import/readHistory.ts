import type { PickedFile } from '../../services/types';
import { formatCount } from '../../utils/format';
import { ViewerError } from '../../utils/ViewerError';
import { readBytes } from '../readFile';
import { Unanswered } from './questions';
import { startReading } from './reading';
import { readAnySource } from './recognise';
import type { ImportedHistory, ReadOptions, ReadOutcome } from './types';

function nothingToImport({ skipped }: ImportedHistory): ViewerError {
  const reasons = skipped.map(
    ({ reason, count }) => ` ${reason}: ${formatCount(count)}.`,
  );
  return new ViewerError(
    `This file has no titles to import.${reasons.join('')}`,
  );
}

/** Reads a file into the common form, or stops at the first question that it cannot settle. */
export async function readHistory(
  file: PickedFile,
  options: ReadOptions,
): Promise<ReadOutcome> {
  const part = { path: file.name, bytes: await readBytes(file) };
  const reading = startReading(options);
  let source: string;
  try {
    source = await readAnySource(part, reading);
  } catch (error) {
    if (error instanceof Unanswered) {
      return { question: error.question };
    }
    throw error;
  }
  const titles = Array.from(reading.titles.values());
  const history = { source, titles, skipped: reading.skipped() };
  if (titles.length === 0) {
    throw nothingToImport(history);
  }
  return { history };
}
