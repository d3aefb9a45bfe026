import { saveDownload } from '../files/download';

/** A browser hands the calendar an .ics file. */
export async function addToCalendar({ id, title, startsAt, endsAt, location, notes }) {
  const { default: createCalendar } = await import('ical-generator');
  const calendar = createCalendar({
    events: [
      { id, summary: title, start: new Date(startsAt), end: new Date(endsAt), location, description: notes },
    ],
  });
  saveDownload(`data:text/calendar;charset=utf-8,${encodeURIComponent(calendar)}`, `${title}.ics`);
}
