import type { PickedFile } from '../../services/types';
import type { Library, RuleContext } from '../../types/library';
import type {
  ImportedHistory,
  ImportSummary,
  ReadOptions,
  ReadOutcome,
} from './types';

export declare function readHistory(
  file: PickedFile,
  options: ReadOptions,
): Promise<ReadOutcome>;

export declare function mergeHistory(
  library: Library,
  history: ImportedHistory,
  context: RuleContext,
): { library: Library; summary: ImportSummary };
