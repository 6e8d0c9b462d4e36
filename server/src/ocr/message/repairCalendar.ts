const EVENT = /BEGIN:VEVENT[^]*END:VEVENT/;

/** `LOCATIONiLANGUAGE=`, `DTSTART,TZID=`: a property whose semicolon was misread. */
const PROPERTY_WITH_PARAMETER = /\s(?<name>[A-Z]{5,})[;:,i ]*(?=(?:LANGUAGE|TZID)=)/g;

/** A line break that no property name, such as `DTEND;`, follows. */
const BREAK_INSIDE_PROPERTY = /\n(?![A-Z-]{3,}[:;])/g;

/** `20270727 T170000`, after its colon. */
const DATE_TIME_VALUE = /(?<=^DT(?:START|END).*:)[\dTZ ]+$/gm;

/** Restores one property per line in iCalendar text, whose line folding a screenshot loses. */
export function repairCalendar(text: string): string {
  return text.replace(EVENT, event =>
    event
      .replace(PROPERTY_WITH_PARAMETER, '\n$<name>;')
      .replace(BREAK_INSIDE_PROPERTY, '')
      .replace(DATE_TIME_VALUE, value => value.replaceAll(' ', '')),
  );
}
