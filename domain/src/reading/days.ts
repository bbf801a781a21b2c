import { addDays, type Day } from '../dates';
import { type Candidates, ColumnReader } from './column';

const LONGEST_DATE = 64;
/** Spreadsheets count days from here, and a cell that lost its format shows that count. */
const SPREADSHEET_EPOCH = '1899-12-30';

const MONTH_NAMES = [
  'january januar jänner',
  'february februar',
  'march märz maerz mrz',
  'april',
  'may mai',
  'june juni',
  'july juli',
  'august',
  'september',
  'october oktober',
  'november',
  'december dezember',
].map(names => names.split(' '));

const WEEKDAY = /^(mo|tu|we|th|fr|sa|su|di|mi|do|so)[a-z]*\.?,? +/;
const TIME = /(t|,? +)\d{1,2}:\d{2}(:\d{2}([.,]\d+)?)? ?([ap]m|uhr)? ?(z|utc|[-+]\d{2}:?\d{2})?$/;

function monthOf(word: string): number {
  if (/^\d{1,2}$/.test(word)) return Number(word);
  if (word.length < 3) return 0;
  return MONTH_NAMES.findIndex(names => names.some(name => name.startsWith(word))) + 1;
}

function dayOf(year: string, month: string, day: string): Day | null {
  if (!/^(\d{2}|[1-9]\d{3})$/.test(year) || !/^\d{1,2}$/.test(day)) return null;
  const fullYear = Number(year.padStart(4, '20'));
  const monthIndex = monthOf(month) - 1;
  const date = new Date(Date.UTC(fullYear, monthIndex, Number(day)));
  return date.getUTCMonth() === monthIndex ? date.toISOString().slice(0, 10) : null;
}

const certainly = (day: Day | null): Candidates => [day, day];

/** Day first, then month first. */
function candidatesOf(cell: string): Candidates {
  if (cell.length > LONGEST_DATE) return [null, null];
  const text = cell.toLowerCase().replace(/\s+/g, ' ').replace(TIME, '').replace(WEEKDAY, '');
  if (/^[3-7]\d{4}$/.test(text)) return certainly(addDays(SPREADSHEET_EPOCH, Number(text)));

  const parts = text
    .replace(/^(20\d{2})(\d{2})(\d{2})$/, '$1-$2-$3')
    .replace(/(\d)(st|nd|rd|th)\b( of)?/, '$1')
    .replace(/^(\d+)([a-zä]+)(\d+)$/, '$1 $2 $3')
    .split(/[-/., ]+/)
    .filter(Boolean);
  if (parts.length !== 3) return [null, null];
  const [first, second, third] = parts;
  if (/^\d{4}$/.test(first)) return certainly(dayOf(first, second, third));
  if (/\D/.test(first)) return certainly(dayOf(third, first, second));
  if (/\D/.test(second)) return certainly(dayOf(third, second, first));
  // 27-03-04 is written with the year first as often as with the year last.
  if (third.length === 2 && text.includes('-')) return [null, null];
  // Those who write dates with dots put the day first.
  if (text.includes('.')) return certainly(dayOf(third, second, first));
  return [dayOf(third, second, first), dayOf(third, first, second)];
}

/** Dates such as "2027-03-04", "4.3.27", "03/24/2027" or "4 March 2027", read as YYYY-MM-DD. */
export function dayColumn(): ColumnReader {
  return new ColumnReader(candidatesOf);
}
