import { AppText } from '../AppText';
import { Card } from '../Card';

const SOURCES = [
  {
    name: 'Letterboxd',
    file: 'ZIP or CSV',
    steps: 'On the website, open Settings, then Data, then “Export your data”.',
  },
  {
    name: 'IMDb',
    file: 'CSV',
    steps:
      'On the website, open your ratings, watchlist or a list, and choose Export. IMDb keeps no watch dates.',
  },
  {
    name: 'Netflix',
    file: 'CSV or ZIP',
    steps:
      'Open Account, a profile, “Viewing activity”, then “Download all”. For minutes too, request your personal information.',
  },
  {
    name: 'MyAnimeList',
    file: 'XML or GZ',
    steps: 'On the website, open your list and export the anime list.',
  },
  {
    name: 'Trakt',
    file: 'ZIP',
    steps: 'On the website, open Settings, then Data, and export.',
  },
  {
    name: 'A spreadsheet',
    file: 'CSV',
    steps:
      'Reelember’s own export, or any sheet with a Title column and, if you like, Year, Date, Rating and Note.',
  },
];

export function ImportSources() {
  return (
    <>
      <AppText color="muted">
        Get a file from one of these, then choose it here. It is read on this
        phone, and you see what it adds before anything changes.
      </AppText>
      {SOURCES.map(({ name, file, steps }) => (
        <Card key={name} title={name} aside={file}>
          <AppText color="muted">{steps}</AppText>
        </Card>
      ))}
    </>
  );
}
