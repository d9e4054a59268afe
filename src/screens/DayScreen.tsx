import { useMemo } from 'react';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { EntryRow } from '../components/entry/EntryRow';
import { longDayWarning } from '../components/entry/longDayWarning';
import { Footer } from '../components/Footer';
import { Remark } from '../components/Remark';
import { Sheet } from '../components/Sheet';
import { SheetList } from '../components/SheetList';
import { minutesOn } from '../domain/activity';
import { newestFirst } from '../domain/log';
import { entriesBetween } from '../domain/periods';
import type { ScreenProps } from '../navigation/types';
import { useLibrary } from '../store/LibraryProvider';
import {
  formatMinutes,
  formatWatches,
  formatWeekdayDate,
  joinFacts,
} from '../utils/format';

export function DayScreen({ navigation, route }: ScreenProps<'Day'>) {
  const { day } = route.params;
  const library = useLibrary();
  const entries = useMemo(
    () => newestFirst(entriesBetween(library, day, day)),
    [library, day],
  );
  const minutes = minutesOn(library, day);
  const warning = longDayWarning(minutes);
  const total =
    entries.length > 0 && minutes === 0
      ? 'minutes unknown'
      : formatMinutes(minutes);

  return (
    <Sheet
      title={formatWeekdayDate(day)}
      subtitle={joinFacts(
        entries.length > 0 && formatWatches(entries.length),
        total,
      )}
    >
      <SheetList
        data={entries}
        renderItem={({ item }) => <EntryRow entry={item} within="day" />}
        ListHeaderComponent={
          warning ? <Remark tone="warning" text={warning} /> : null
        }
        ListEmptyComponent={
          <EmptyState icon="calendar-blank-outline" message="Nothing logged" />
        }
      />
      <Footer>
        <Button
          look="outline"
          label="Log for this day"
          onPress={() => navigation.navigate('EntryEditor', { date: day })}
        />
      </Footer>
    </Sheet>
  );
}
