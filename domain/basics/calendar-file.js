/**
 * @typedef {object} CalendarEvent
 * @property {string} id
 * @property {string} title
 * @property {string} location
 * @property {string} notes Some calendars read these as HTML, so keep users' text out of them.
 * @property {Date} startDate
 * @property {Date} endDate
 */

const MAX_LINE_BYTES = 75;

const asText = (words) =>
  words
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|\n/g, '\\n')
    .replace(/\p{Cc}/gu, ' ');

const asTime = (instant) => instant.toISOString().replace(/[-:]|\.\d+/g, '');

function folded(line) {
  const parts = [''];
  for (const letter of line) {
    if (new TextEncoder().encode(parts.at(-1) + letter).length > MAX_LINE_BYTES) parts.push(' ');
    parts[parts.length - 1] += letter;
  }
  return parts;
}

/**
 * An event as the text of an iCalendar file (RFC 5545).
 * @param {CalendarEvent} event
 */
export const calendarFile = ({ id, title, location, notes, startDate, endDate }, now) =>
  [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Chaabi//Chaabi//EN',
    'BEGIN:VEVENT',
    `UID:${id}`,
    `DTSTAMP:${asTime(now)}`,
    `DTSTART:${asTime(startDate)}`,
    `DTEND:${asTime(endDate)}`,
    `SUMMARY:${asText(title)}`,
    `LOCATION:${asText(location)}`,
    `DESCRIPTION:${asText(notes)}`,
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ]
    .flatMap(folded)
    .join('\r\n');
