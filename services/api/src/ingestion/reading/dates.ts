import { foldText } from '@tolotra/shared';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
/** Madagascar has no summer time. */
const MADAGASCAR_OFFSET_MINUTES = 180;
const LAST_MS = Date.UTC(9999, 11, 31, 23, 59, 59, 999);

/** French, English and Malagasy. Any start of three letters or more names the month. */
const MONTH_NAMES = [
  ['janvier', 'january', 'janoary'],
  ['fevrier', 'february', 'febroary'],
  ['mars', 'march', 'martsa'],
  ['avril', 'april', 'aprily'],
  ['mai', 'may', 'mey'],
  ['juin', 'june', 'jona'],
  ['juillet', 'july', 'jolay'],
  ['aout', 'august', 'aogositra'],
  ['septembre', 'september', 'septambra'],
  ['octobre', 'october', 'oktobra'],
  ['novembre', 'november', 'novambra'],
  ['decembre', 'december', 'desambra'],
];

const WEEKDAY = String.raw`(?:[a-z]+\.?,? )?`;
const TIME = String.raw`(?:(?:t|,? (?:a |at )?)(?<hour>\d\d?)[:h](?<minute>\d\d)(?::(?<second>\d\d)(?:[.,](?<fraction>\d+))?)?`;
const ZONE = String.raw` ?(?<utc>z|utc?|gmt)?(?:(?<sign>[+-])(?<zoneHour>\d\d)(?::?(?<zoneMinute>\d\d))?)?)?`;
const DATE_FORMS = [
  String.raw`(?<year>\d{4})[-/](?<month>\d\d?)[-/](?<day>\d\d?)`,
  String.raw`(?<day>\d\d?)[-/.](?<month>\d\d?)[-/.](?<year>\d{4})`,
  String.raw`${WEEKDAY}(?<day>\d\d?)(?:er|st|nd|rd|th)?[ -](?<month>[a-z]{3,})\.?,?[ -](?<year>\d{4})`,
  String.raw`${WEEKDAY}(?<month>[a-z]{3,})\.? (?<day>\d\d?)(?:st|nd|rd|th)?,? (?<year>\d{4})`,
].map((date) => new RegExp(`^${date}${TIME}${ZONE}$`));

type Parts = Record<string, string | undefined>;

function monthNumber(month = ''): number {
  if (/^\d/.test(month)) return Number(month);
  const fits = MONTH_NAMES.map((names) => names.some((name) => name.startsWith(month)));
  // "jui" could be June or July.
  return fits.indexOf(true) === fits.lastIndexOf(true) ? fits.indexOf(true) + 1 : 0;
}

function offsetMinutes({ utc, sign, zoneHour, zoneMinute = '0' }: Parts): number {
  if (sign) return (sign === '-' ? -1 : 1) * (Number(zoneHour) * 60 + Number(zoneMinute));
  return utc ? 0 : MADAGASCAR_OFFSET_MINUTES;
}

function toMs(parts: Parts, timeOfBareDay: 'start' | 'end'): number | null {
  const { hour = '0', minute = '0', second = '0', fraction = '0' } = parts;
  const [year, month, day] = [Number(parts.year), monthNumber(parts.month), Number(parts.day)];
  const midnightMs = Date.UTC(year, month - 1, day);
  const isRealDay = year >= 1970 && new Date(midnightMs).getUTCMonth() + 1 === month;
  if (!isRealDay || Number(hour) > 23 || Number(minute) > 59 || Number(second) > 59) return null;
  const intoDayMs =
    parts.hour === undefined && timeOfBareDay === 'end'
      ? DAY_MS - 1
      : (Number(hour) * 60 + Number(minute)) * MINUTE_MS +
        Number(second + fraction.padEnd(3, '0').slice(0, 3));
  return Math.min(midnightMs + intoDayMs - offsetMinutes(parts) * MINUTE_MS, LAST_MS);
}

/** Reads 2025-12-03, 03/12/2025 or 03 Déc 2025, with or without a time. With no zone it is Madagascar time. */
export function parseDateMs(text: string, timeOfBareDay: 'start' | 'end'): number | null {
  const folded = foldText(text);
  for (const form of DATE_FORMS) {
    const parts = form.exec(folded)?.groups;
    if (parts) return toMs(parts, timeOfBareDay);
  }
  return null;
}
