import { calendarFile } from '#domain/basics/calendar-file.js';
import { serverNow } from './serverClock';
import { shareBytes } from './sharing';

export const addToCalendar = (event) =>
  shareBytes(calendarFile(event, serverNow()), { name: 'chaabi.ics', type: 'text/calendar' });
