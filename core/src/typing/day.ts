import { z } from 'zod';
import { fold } from '../text/fold';

/** `month_first` is 03/31/2024: it is refused, or 04/05/2024 would seem to be read that way too. */
export type DayProblem = 'missing' | 'unreadable' | 'month_first' | 'no_such_day';
export type TypedDay = { day: string } | { problem: DayProblem };

const MONTHS = [
  'january janvier',
  'february fevrier',
  'march mars',
  'april avril',
  'may mai',
  'june juin',
  'july juillet',
  'august aout',
  'september septembre',
  'october octobre',
  'november novembre',
  'december decembre',
].map((names) => names.split(' '));

const DAYS_FROM_TODAY = new Map([
  ['yesterday', -1],
  ['hier', -1],
  ['today', 0],
  ["aujourd'hui", 0],
  ['tomorrow', 1],
  ['demain', 1],
]);

// "mar" alone is left out: it is March more often than mardi.
const WEEKDAY =
  /^(?:(?:mon|tues?|wed|wednes|thu|thurs?|fri|sat|satur|sun)(?:day)?|(?:lun|mer|mercre|jeu|ven|vendre|sam|same)(?:di)?|mardi|dim|dimanche)$/;
const FILLER = /^(?:le|the|of|st|nd|rd|th|er)$/;

/** 0 unless the word starts the name of exactly one month. */
function monthNamed(word: string): number {
  const months = MONTHS.flatMap((names, index) =>
    names.some((name) => name.startsWith(word)) ? index + 1 : [],
  );
  return word.length >= 3 && months.length === 1 ? (months[0] ?? 0) : 0;
}

/** Day, month and, if it was typed, year. */
function partsOf(text: string): string[] {
  const compact = /^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)$/.exec(text) ?? /^(\d\d)(\d\d)(\d\d|\d{4})$/.exec(text);
  const tokens = compact?.slice(1) ?? text.match(/\d+|[^\d\s.,/\-–]+/g) ?? [];
  const parts = tokens.filter((token) => !WEEKDAY.test(token) && !FILLER.test(token));
  const [first = '', second = '', ...rest] = parts;
  if (/^\d{4}$/.test(first)) return parts.length === 3 ? parts.reverse() : [];
  return monthNamed(first) ? [second, first, ...rest] : parts;
}

/** Two digits mean the latest such year that is at most ten years ahead. */
function fullYear(typed: string | undefined, thisYear: number): number {
  if (typed === undefined) return thisYear;
  const latest = thisYear + 10;
  return typed.length === 4 ? Number(typed) : latest - ((latest - Number(typed)) % 100);
}

function existingDay(year: number, month: number, date: number): string | undefined {
  const day = [year, month, date].map((part) => String(part).padStart(2, '0')).join('-');
  return z.iso.date().safeParse(day).data;
}

/** Reads a date as people write it in French or English, day first, into `YYYY-MM-DD`. */
export function parseDay(typed: string, today: string): TypedDay {
  const text = fold(typed);
  if (!text) return { problem: 'missing' };
  const shift = DAYS_FROM_TODAY.get(text);
  if (shift !== undefined)
    return { day: new Date(Date.parse(today) + shift * 86_400_000).toISOString().slice(0, 10) };

  const [dateText = '', monthText = '', yearText, ...extra] = partsOf(text);
  const month = /^\d\d?$/.test(monthText) ? Number(monthText) : monthNamed(monthText) || undefined;
  const wellFormed =
    /^\d\d?$/.test(dateText) && /^(?:\d\d|[12]\d{3})$/.test(yearText ?? '00') && extra.length === 0;
  if (!wellFormed || month === undefined) return { problem: 'unreadable' };

  const year = fullYear(yearText, Number(today.slice(0, 4)));
  const day = existingDay(year, month, Number(dateText));
  if (day) return { day };
  return { problem: existingDay(year, Number(dateText), month) ? 'month_first' : 'no_such_day' };
}
