import { MINUTES_PER_DAY } from '../../constants/limits';
import { formatCount } from '../../utils/format';

export const longDayWarning = (minutes: number) =>
  minutes > MINUTES_PER_DAY
    ? `This day adds up to ${formatCount(minutes)} minutes, more than 24 hours`
    : undefined;
