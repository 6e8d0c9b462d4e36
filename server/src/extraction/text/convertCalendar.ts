import ICAL from 'ical.js';

type CalendarProperty = InstanceType<typeof ICAL.Property>;

const CALENDAR_START = /^BEGIN:V(?:CALENDAR|EVENT)/m;
const CALENDAR_END = /^[^]*END:V(?:CALENDAR|EVENT)/;
const FOLDED_LINE_BREAK = /\n[ \t]/g;
const CANCELLATION_PROPERTY = /^(?:METHOD:CANCEL|STATUS:CANCELLED)/m;
const REVISION_PROPERTY = /^SEQUENCE:[1-9]/m;

/** The properties that are shown, in order. */
const LABEL_BY_PROPERTY_NAME = {
  summary: 'Subject: ',
  organizer: 'Organizer: ',
  dtstart: 'Start: ',
  dtend: 'End: ',
  duration: 'Duration: ',
  location: 'Location: ',
  url: 'URL: ',
  conference: 'Join: ',
  'x-google-conference': 'Join: ',
  'x-microsoft-skypeteamsmeetingurl': 'Join: ',
  description: '\n',
};

function formatValue(property: CalendarProperty): string {
  const value = property.getFirstValue();
  if (value instanceof ICAL.Time) {
    const isUtc = value.zone === ICAL.Timezone.utcTimezone;
    const zoneName = isUtc ? 'UTC' : (property.getFirstParameter('tzid') ?? '');
    return `${value.toString().slice(0, 16).replace('T', ' ')} ${zoneName}`.trim();
  }
  if (value instanceof ICAL.Duration) {
    return `${value.toSeconds() / 60} minutes`;
  }
  const commonName = property.getFirstParameter('cn') ?? '';
  return `${commonName} ${String(value ?? '').replace(/^mailto:(.*)/i, '<$1>')}`.trim();
}

/** Lines are parsed one by one, because a pasted calendar is often cut off or partly malformed. */
function parseEventProperties(calendarText: string): Map<string, string> {
  const eventText = calendarText.slice(calendarText.indexOf('BEGIN:VEVENT'));
  const valueByName = new Map<string, string>();
  for (const line of eventText.replace(FOLDED_LINE_BREAK, '').split('\n')) {
    const name = line.split(/[;:]/, 1)[0].toLowerCase();
    if (Object.hasOwn(LABEL_BY_PROPERTY_NAME, name) && !valueByName.has(name)) {
      try {
        valueByName.set(name, formatValue(ICAL.Property.fromString(line)));
      } catch {
        valueByName.set(name, line.slice(name.length + 1));
      }
    }
  }
  return valueByName;
}

/** Rewrites the first event of iCalendar text as labelled lines, and keeps the text around it. */
export function convertCalendar(text: string): string {
  const startIndex = text.search(CALENDAR_START);
  if (startIndex < 0) {
    return text;
  }
  const calendarText = CALENDAR_END.exec(text.slice(startIndex))?.[0] ?? text.slice(startIndex);
  const valueByName = parseEventProperties(calendarText);
  const lines = Object.entries(LABEL_BY_PROPERTY_NAME)
    .filter(([name]) => valueByName.get(name))
    .map(([name, label]) => label + valueByName.get(name));
  if (lines.length === 0) {
    return text;
  }
  if (CANCELLATION_PROPERTY.test(calendarText)) {
    lines.unshift('Status: Cancelled');
  } else if (REVISION_PROPERTY.test(calendarText)) {
    lines.unshift('Status: Updated');
  }
  return text.replace(calendarText, () => lines.join('\n'));
}
