import { PROMPTS } from '../constants/prompts';
import type { Day } from '../types/library';
import { dayOfYear } from '../utils/days';

/** The day's reflection prompt, or the one that is `skipped` places after it. */
export const promptFor = (day: Day, skipped: number) =>
  PROMPTS[(dayOfYear(day) + skipped) % PROMPTS.length];
