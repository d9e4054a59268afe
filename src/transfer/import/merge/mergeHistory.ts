import type {
  Library,
  RuleContext,
  Title,
  WatchEntry,
} from '../../../types/library';
import { groupInto } from '../../../utils/collections';
import { createTally } from '../reading';
import type {
  ImportedHistory,
  ImportedTitle,
  ImportedWatch,
  ImportSummary,
} from '../types';
import { indexLibrary } from './libraryIndex';
import { matchTitles } from './matchTitles';
import { createChanges, fillGaps } from './rows';
import { withStanding } from './standing';
import { newTitle, withFacts, withMarks } from './titles';
import { findLogged, isLoggedAsFilms } from './watches';

const EXAMPLE_COUNT = 5;
const WATCH_DETAILS = ['stars', 'mood', 'minutes', 'note'] as const;

/** Sorts the days rather than the entries, which spares the interpreter a call per comparison. */
function inDateOrder(entries: WatchEntry[]): WatchEntry[] {
  const byDate = groupInto(entries, entry => entry.date);
  return Array.from(byDate.keys())
    .sort()
    .flatMap(date => byDate.get(date) ?? []);
}

/** Adds what is new, fills in what is missing, and replaces nothing that the viewer has. */
export function mergeHistory(
  library: Library,
  history: ImportedHistory,
  context: RuleContext,
): { library: Library; summary: ImportSummary } {
  const { now, newId } = context;
  const index = indexLibrary(library);
  const matches = matchTitles(index, history.titles);
  const titles = createChanges(library.titles);
  const entries = createChanges(library.entries);
  const newTitles: Title[] = [];
  const newEntries: WatchEntry[] = [];
  const tally = createTally();
  let titlesFilledIn = 0;
  let watchCount = 0;

  function log(title: Title, watch: ImportedWatch): void {
    if (!isLoggedAsFilms(watch, index)) {
      newEntries.push({
        id: newId(),
        titleId: title.id,
        date: watch.date,
        minutes: watch.minutes,
        stars: watch.stars,
        mood: watch.mood,
        genres: watch.genres ?? title.genres,
        episodes: watch.episodes,
        note: watch.note ?? '',
        createdAt: now,
      });
    }
  }

  function countRivalNote(own: string | undefined, theirs: string | undefined) {
    if (own && theirs && own !== theirs) {
      tally.skip('Notes where you already have your own');
    }
  }

  function fillIn(title: Title, imported: ImportedTitle): void {
    const described = withFacts(title, imported);
    countRivalNote(title.note, imported.note);
    const logged = findLogged(title, imported.watches, index);
    const countBefore = newEntries.length;
    const changesBefore = entries.count();
    imported.watches.forEach(watch => {
      const entry = logged.get(watch);
      if (entry) {
        countRivalNote(entry.note, watch.note);
        entries.update(entry, latest => fillGaps(latest, watch, WATCH_DETAILS));
      } else {
        log(described, watch);
      }
    });
    if (described.genres !== title.genres) {
      // Earlier imports' entries, which have no mood, had no genres to take from the title.
      index
        .entriesOf(title)
        .filter(entry => !entry.mood && entry.genres.length === 0)
        .forEach(entry =>
          entries.update(entry, latest => ({
            ...latest,
            genres: described.genres,
          })),
        );
    }
    const filled = withStanding(described, imported, {
      gainsWatches: newEntries.length > countBefore,
      hadEntries: index.entriesOf(title).length > 0,
      now,
    });
    if (filled !== title || entries.count() > changesBefore) {
      titlesFilledIn++;
    }
    titles.update(title, () =>
      withMarks(
        filled === title ? title : { ...filled, updatedAt: now },
        title,
        imported,
      ),
    );
  }

  history.titles.forEach(imported => {
    watchCount += imported.watches.length;
    const existing = matches.get(imported);
    if (existing) {
      fillIn(existing, imported);
    } else {
      const title = newTitle(imported, context);
      const countBefore = newEntries.length;
      imported.watches.forEach(watch => log(title, watch));
      if (!title.isOneOff || newEntries.length > countBefore) {
        newTitles.push(title);
      }
    }
  });

  return {
    library: {
      ...library,
      titles: titles.followedBy(newTitles),
      entries: entries.followedBy(inDateOrder(newEntries)),
    },
    summary: {
      source: history.source,
      titlesAdded: newTitles.length,
      watchesAdded: newEntries.length,
      titlesAlreadyThere: history.titles.length - newTitles.length,
      titlesFilledIn,
      watchesAlreadyThere: watchCount - newEntries.length,
      skipped: history.skipped.concat(tally.skipped()),
      examples: newTitles.slice(0, EXAMPLE_COUNT).map(title => title.name),
    },
  };
}
