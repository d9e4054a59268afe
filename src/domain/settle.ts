import type { Library, RuleContext } from '../types/library';
import { awardBadges } from './badges';
import { recordBestStreak } from './streaks';

/** What follows from every change. The streak comes first, since badges read it. */
export const settle = (library: Library, context: RuleContext) =>
  awardBadges(recordBestStreak(library), context);
