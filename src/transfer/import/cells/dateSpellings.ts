import moment from 'moment';
import type { Day } from '../../../types/library';
import { isDay } from '../../../utils/days';
import { parseNumber } from './numbers';

export type DateOrder = 'day-first' | 'month-first';

export interface Stamp {
  /** The date as written. */
  day: Day;
  /** Where a time is given. A time without a zone is taken as UTC. */
  epochMs?: number;
  hasZone?: boolean;
}

const LONGEST_SPELLING = 60;
const TIME =
  /[T\s](\d\d?):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s?([AP]M)?\s?(Z|UTC|GMT|([+-])(\d\d):?(\d\d)?)?$/i;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const MONTH_NAMES = moment.months().map(name => name.toLowerCase());

// A spreadsheet cell that has lost its date format shows the days since 30 December 1899.
const SERIAL = /^[2-6]\d{4}(?:[.,]\d+)?$/;
const SERIAL_ZERO = Date.UTC(1899, 11, 30);
const SECONDS_PER_DAY = 86_400;

function fromSerial(serial: number): Stamp {
  const epochMs = SERIAL_ZERO + Math.round(serial * SECONDS_PER_DAY) * 1000;
  const day = new Date(epochMs).toISOString().slice(0, 10);
  return Number.isInteger(serial) ? { day } : { day, epochMs };
}

function toDay(year: string, month: string, date: string): Day | undefined {
  const century = Number(year) < 69 ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  const day = `${fullYear}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  return isDay(day) ? day : undefined;
}

const isWord = (part: string) => /^[a-z]{3}/.test(part);

const monthNumber = (part: string) =>
  isWord(part)
    ? String(MONTH_NAMES.findIndex(name => name.startsWith(part)) + 1)
    : part;

function parseDay(text: string, order: DateOrder): Day | undefined {
  if (isDay(text)) {
    return text;
  }
  const parts = text
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(/(\d)(?:st|nd|rd|th)(?: of)?/, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .match(/\d+|[a-z]+/g);
  const [first, second, third, extra] = parts ?? [];
  if (!first || !second || !third || extra) {
    return undefined;
  }
  if (/^\d{4}$/.test(first)) {
    return toDay(first, monthNumber(second), third);
  }
  return isWord(first) || (order === 'month-first' && !isWord(second))
    ? toDay(third, monthNumber(first), second)
    : toDay(third, monthNumber(second), first);
}

/** Reads a date, with or without a time. `order` matters only where the spelling leaves it open. */
export function parseStamp(cell: string, order: DateOrder): Stamp | undefined {
  if (cell.length > LONGEST_SPELLING) {
    return undefined;
  }
  const text = cell.normalize('NFKC');
  if (SERIAL.test(text)) {
    return fromSerial(parseNumber(text));
  }
  const time = TIME.exec(text);
  const day = parseDay(text.slice(0, time?.index), order);
  if (day === undefined) {
    return undefined;
  }
  if (!time) {
    return { day };
  }
  const [
    ,
    hour,
    minute,
    second = 0,
    half,
    zone,
    sign,
    zoneHours = 0,
    zoneMinutes = 0,
  ] = time;
  const hours = half
    ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0)
    : Number(hour);
  const offset = Number(zoneHours) * 60 + Number(zoneMinutes);
  const minutes =
    hours * 60 + Number(minute) + (sign === '-' ? offset : -offset);
  return {
    day,
    epochMs: Date.parse(day) + (minutes * 60 + Number(second)) * 1000,
    hasZone: zone !== undefined,
  };
}
