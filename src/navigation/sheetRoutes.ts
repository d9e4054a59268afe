import type { StackParams } from './types';

const SHEETS: readonly string[] = [
  'Day',
  'QuickLog',
  'QueueSort',
  'LogFilter',
  'TonightWish',
  'Recommender',
  'Restore',
  'Export',
] satisfies (keyof StackParams)[];

/** A sheet leaves the screen beneath it in view. */
export const isSheet = (route: { name: string }) => SHEETS.includes(route.name);
