import { minutesOn } from '../domain/activity';
import { useToday } from '../store/deviceStore';
import { useLibrary } from '../store/LibraryProvider';
import { GoalRing } from './GoalRing';

export function DailyRing() {
  const library = useLibrary();
  return (
    <GoalRing
      label="Today"
      value={minutesOn(library, useToday())}
      goal={library.settings.dailyGoalMin}
      unit="min"
    />
  );
}
