// The figures worked out the slow and obvious way, with none of the app's code.

export const shiftDay = (day, count) =>
  new Date(Date.parse(day) + count * 86_400_000).toISOString().slice(0, 10);

const total = numbers => numbers.reduce((a, b) => a + b, 0);

export function recount({ titles, entries }, today) {
  function minutesOf(entry) {
    const { kind, episodeMin, runtimeMin } = titles.find(
      title => title.id === entry.titleId,
    );
    return (
      entry.minutes ||
      (['series', 'anime'].includes(kind) && episodeMin * entry.episodes) ||
      runtimeMin ||
      0
    );
  }
  const on = day => entries.filter(entry => entry.date === day);
  const streakEnding = day =>
    on(day).length > 0 ? 1 + streakEnding(shiftDay(day, -1)) : 0;
  const week = first =>
    [0, 1, 2, 3, 4, 5, 6].map(offset => shiftDay(first, offset));
  const monday = week(shiftDay(today, -6)).find(
    day => new Date(day).getUTCDay() === 1,
  );

  const genres = {};
  for (const entry of entries) {
    const tags = entry.genres.length > 0 ? entry.genres : ['untagged'];
    tags.forEach(
      tag =>
        (genres[tag] = (genres[tag] ?? 0) + minutesOf(entry) / tags.length),
    );
  }

  return {
    currentStreak: streakEnding(today) || streakEnding(shiftDay(today, -1)),
    bestStreak: Math.max(0, ...entries.map(entry => streakEnding(entry.date))),
    lastSevenDays: week(shiftDay(today, -6)).map(day =>
      total(on(day).map(minutesOf)),
    ),
    trend: Array.from({ length: 12 }, (_, index) => {
      const stars = week(shiftDay(monday, 7 * (index - 11)))
        .flatMap(on)
        .flatMap(entry => entry.stars ?? []);
      return stars.length > 0 ? total(stars) / stars.length : undefined;
    }),
    titlesThisYear: titles.filter(title =>
      entries.some(
        entry =>
          entry.titleId === title.id &&
          entry.date.startsWith(today.slice(0, 4)),
      ),
    ).length,
    minutes: total(entries.map(minutesOf)),
    genres,
  };
}
