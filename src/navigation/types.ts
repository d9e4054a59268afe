import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Wish } from '../domain/tonight';
import type { Day } from '../types/library';

export type TabParams = {
  Home: undefined;
  Queue: undefined;
  Log: undefined;
  Ledger: undefined;
};

export interface EntrySeed {
  /** The entry to edit. Without it, a new one starts from the fields below. */
  entryId?: string;
  titleId?: string;
  date?: Day;
  /** Episodes that +1 has already counted. */
  stepped?: number;
}

export type StackParams = {
  Main: NavigatorScreenParams<TabParams> | undefined;
  TitleDetail: { titleId: string };
  TonightPick: Wish;
  YearReview: { year: number };
  Settings: undefined;
  Licences: undefined;
  Import: undefined;
  TitleEditor: { titleId?: string };
  PasteList: undefined;
  EntryEditor: EntrySeed;
  Day: { day: Day };
  QuickLog: { titleId: string };
  QueueSort: undefined;
  LogFilter: undefined;
  TonightWish: undefined;
  Recommender: { name: string };
  Restore: undefined;
  Export: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;
