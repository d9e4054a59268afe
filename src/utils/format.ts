import type { Day } from '../types/library';
import { formatDay } from './days';

export const formatCount = (count: number) =>
  String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const plural = (count: number, one: string, many = `${one}s`) =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

export const formatWatches = (count: number) =>
  plural(count, 'watch', 'watches');

export const formatEntries = (count: number) =>
  plural(count, 'entry', 'entries');

export const formatMinutes = (minutes: number) => `${formatCount(minutes)} min`;

/** "45 min", "2 h" or "8 h 32 min". */
export function formatDuration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) {
    return formatMinutes(minutes);
  }
  const rest = minutes % 60;
  return rest === 0
    ? `${formatCount(hours)} h`
    : `${formatCount(hours)} h ${rest} min`;
}

export const formatAverage = (stars: number) => stars.toFixed(1);

export const formatShare = (part: number, whole: number) =>
  `${formatCount(part)} of ${formatCount(whole)}`;

export const formatDate = (day: Day) => formatDay(day, 'D MMM YYYY');

export const formatWeekdayDate = (day: Day) => formatDay(day, 'dddd D MMMM');

type Fact = string | number | false | undefined;

/** Joins the facts that are known: "Film · 2019". */
export const joinFacts = (...facts: Fact[]) =>
  facts.filter(Boolean).join(' · ');
