import { v4 as uuid } from 'uuid';
import { MOOD_STEPS } from '../../src/constants/moods';
import { markBackedUp } from '../../src/domain/backupStatus';
import { EMPTY_LIBRARY, withSettings } from '../../src/domain/library';
import { sittingMinutes } from '../../src/domain/minutes';
import {
  hasEpisodes,
  markLogged,
  stepEpisodes,
  withStatus,
} from '../../src/domain/progress';
import { settle } from '../../src/domain/settle';
import { createTitle } from '../../src/domain/titles';
import type { Day, Library, Title, WatchEntry } from '../../src/types/library';
import { addDays, daysEnding } from '../../src/utils/days';
import { demoFacts, demoNote } from './demoFacts';
import { between, createRandom, oneOf, type Random } from './random';

const TITLES_PER_ENTRY = 0.4;
const SERIES_AT_ONCE = 4;
const LEAST_QUEUED = 6;

/** 500 entries take a year, 5,000 five and 50,000 twenty. */
function daysSpanned(entries: number): number {
  if (entries <= 500) {
    return Math.min(365, Math.ceil(entries * 1.1));
  }
  return entries <= 5000 ? 5 * 365 : 20 * 365;
}

function viewingDays(random: Random, count: number, today: Day): Day[] {
  const days = daysEnding(today, daysSpanned(count)).filter(
    day => day === today || random() > 0.06,
  );
  // The last few fall on a day each, so that there is a streak to show.
  return Array.from({ length: count }, (_, index) =>
    index < 6 ? addDays(today, -index) : oneOf(random, days),
  ).sort();
}

/** An invented library, the same for the same options. */
export function demoLibrary({
  entries: count,
  today,
  seed = 1,
}: {
  entries: number;
  today: Day;
  seed?: number;
}): Library {
  const random = createRandom(seed);
  const newId = () =>
    uuid({
      random: Uint8Array.from({ length: 16 }, () => between(random, 0, 255)),
    });
  // The day before, so that no timestamp lies in the future in any time zone.
  const latest = addDays(today, -1);
  const contextOn = (day: Day) => ({
    now: `${day < latest ? day : latest}T09:00:00.000Z`,
    today,
    newId,
  });
  const usedNames = new Set<string>();
  const newTitle = (day: Day) =>
    createTitle(demoFacts(random, usedNames), contextOn(day));
  const titles = new Map<string, Title>();
  let underWay: Title[] = [];

  function watchOn(date: Day): WatchEntry {
    const { now } = contextOn(date);
    const before =
      random() < (0.95 * underWay.length) / SERIES_AT_ONCE
        ? oneOf(random, underWay)
        : newTitle(date);
    const title = stepEpisodes(
      markLogged(before, now),
      hasEpisodes(before.kind) ? between(random, 1, 2) : 0,
      now,
    );
    titles.set(title.id, title);
    underWay = [
      ...underWay.filter(other => other !== before),
      ...(title.status === 'watching' ? [title] : []),
    ];

    const episodesAdded = title.episodesWatched - before.episodesWatched;
    const episodes = episodesAdded || undefined;
    const stars = oneOf(random, [1, 2, 3, 3, 3, 4, 4, 4, 4, 5, 5]);
    const mood = oneOf(random, MOOD_STEPS.slice(stars - 1, stars + 3));
    const { id: titleId, genres } = title;
    return {
      id: newId(),
      titleId,
      date,
      minutes: sittingMinutes(title, episodes),
      stars,
      mood,
      genres,
      episodes,
      note: demoNote(random),
      episodesAdded,
      createdAt: now,
    };
  }

  const days = viewingDays(random, count, today);
  const entries = days.map(watchOn);
  const waiting = Array.from(
    { length: Math.max(LEAST_QUEUED, count * TITLES_PER_ENTRY - titles.size) },
    () => {
      const title = newTitle(count > 0 ? oneOf(random, days) : today);
      return random() < 0.12
        ? withStatus(title, 'dropped', title.createdAt)
        : title;
    },
  );

  const library = withSettings(
    { ...EMPTY_LIBRARY, titles: [...titles.values(), ...waiting], entries },
    { onboarded: true },
  );
  const context = contextOn(today);
  return settle(markBackedUp(library, context.now), context);
}
