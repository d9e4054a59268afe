import fc from 'fast-check';
import { lastSevenDays } from '../../../src/domain/activity';
import { genreSplit } from '../../../src/domain/genreSplit';
import { titlesThisYear } from '../../../src/domain/goals';
import { ratingTrend } from '../../../src/domain/ratings';
import { currentStreak } from '../../../src/domain/streaks';
import { readBackup, writeBackup } from '../../../src/transfer/backup';
import { ViewerError } from '../../../src/utils/ViewerError';
import { aFile, NOW, TODAY } from '../../support/builders';
import { createMemoryStorage } from '../../support/memoryStorage';
import { recount } from '../../support/recount';
import { launch } from '../../support/stored';
import { movesFor } from './moves';

const ACTIONS = Number(process.env.RANDOM_ACTIONS ?? 1500);
const ACTIONS_PER_RUN = 100;

const sometimes = oneIn =>
  fc.noBias(fc.nat(oneIn - 1)).map(number => number === 1);
const number = fc.noBias(fc.nat(9999));
const step = fc.record({
  move: number,
  numbers: fc.tuple(number, number, number),
  overlapsNext: sometimes(3),
  failsWrite: sometimes(8),
  failsRemovals: sometimes(4),
  restarts: sometimes(12),
  backsUp: sometimes(10),
});

/** An app with ids of its own, which count up only as changes succeed. */
async function openApp() {
  const storage = createMemoryStorage();
  const ruleContext = () => {
    let made = 0;
    return {
      now: NOW,
      today: TODAY,
      newId: () => `${storage.writes.length}-${made++}`,
    };
  };
  const phone = {
    storage,
    async restart() {
      phone.app = await launch(storage, { ruleContext });
      phone.undos = [];
    },
    keepUndos: results =>
      phone.undos.push(
        ...results.filter(result => typeof result === 'function'),
      ),
  };
  await phone.restart();
  return phone;
}

function expectSound(library) {
  const { genres, ...figures } = recount(library, TODAY);
  const split = genreSplit(library, library.entries);
  expect({
    currentStreak: currentStreak(library, TODAY),
    bestStreak: library.settings.bestStreak,
    lastSevenDays: lastSevenDays(library, TODAY).map(day => day.minutes),
    trend: ratingTrend(library, TODAY).map(week => week.average),
    titlesThisYear: titlesThisYear(library, TODAY),
    minutes: split.reduce((minutes, slice) => minutes + slice.minutes, 0),
  }).toEqual(figures);
  expect(
    split.filter(
      ({ genre, minutes }) => !(Math.abs(minutes - genres[genre]) < 1),
    ),
  ).toEqual([]);

  const logged = new Set(library.entries.map(entry => entry.titleId));
  expect(library.titles.filter(title => logged.has(title.id))).toHaveLength(
    logged.size,
  );
  expect(
    library.titles.filter(
      title =>
        (title.isOneOff && !logged.has(title.id)) ||
        title.episodesWatched > title.episodesTotal,
    ),
  ).toEqual([]);
}

function expectUniqueIds(rows) {
  const ids = rows.map(row => row.id);
  expect(ids).toEqual([...new Set(ids)]);
}

// The model is the same app on storage that never fails, given one at a time only the moves that
// the phone reported as saved. Any trace of a failed move, or any lost one, makes the two differ.
async function play(steps) {
  const [phone, model] = [await openApp(), await openApp()];
  const takeBackup = () =>
    readBackup(aFile('backup.json', writeBackup(phone.app.library, NOW)));
  let backup = await takeBackup();
  let pending = [];

  for (const [
    index,
    {
      move,
      numbers,
      overlapsNext,
      failsWrite,
      failsRemovals,
      restarts,
      backsUp,
    },
  ] of steps.entries()) {
    const moves = movesFor(phone.app.library, backup, numbers);
    pending.push(moves[move % moves.length]);
    if (overlapsNext && index < steps.length - 1) {
      continue;
    }

    Object.assign(phone.storage, {
      failNextWrite: failsWrite,
      failRemovals: failsRemovals,
    });
    const outcomes = await Promise.allSettled(
      pending.map(async run => run(phone.app, phone.undos)),
    );
    const results = [];
    for (const [position, { status, reason }] of outcomes.entries()) {
      if (status === 'fulfilled') {
        results.push(await pending[position](model.app, model.undos));
      } else if (
        reason instanceof ViewerError ||
        reason.message.includes('disk is full')
      ) {
        pending[position].spend?.(model.undos);
      } else {
        throw reason;
      }
    }
    phone.keepUndos(outcomes.map(outcome => outcome.value));
    model.keepUndos(results);
    pending = [];

    const reopened = await launch(phone.storage);
    expect(reopened.store.state.getState()).toEqual(
      phone.app.store.state.getState(),
    );
    expect(phone.app.library).toEqual(model.app.library);
    expectSound(phone.app.library);
    expectUniqueIds(phone.app.library.titles);
    expectUniqueIds(phone.app.library.entries);

    backup = backsUp ? await takeBackup() : backup;
    if (restarts) {
      await Promise.all([phone.restart(), model.restart()]);
    }
  }
}

test(
  `${ACTIONS} random actions, with failing writes, overlaps and restarts, lose nothing`,
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(step, {
          minLength: ACTIONS_PER_RUN,
          maxLength: ACTIONS_PER_RUN,
        }),
        play,
      ),
      {
        seed: 5,
        numRuns: ACTIONS / ACTIONS_PER_RUN,
        endOnFailure: true,
      },
    ),
  ACTIONS * 100,
);
