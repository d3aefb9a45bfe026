import { formatBib, writeVenueTime, zoneOfPlace } from '@bus-ticket-running/rules';
import { formatDuration } from '@bus-ticket-running/text';
import parsePhoneNumber from 'libphonenumber-js';
import { csvFile } from '../../../platform/csv/csvFile.js';
import { mapWithoutBlocking } from '../../../platform/mapWithoutBlocking.js';
import { hasGoodBib, inOrderOfBib } from '../entries.js';
import { categoryOf, findOwnEvent } from '../events.js';
import { entrants } from './entrants.js';

/** `0812-3456-7890`: with its dashes a spreadsheet takes it for text, and keeps the zero. */
function spellPhone(number) {
  if (!number) return null;
  const phone = parsePhoneNumber(number);
  return phone.countryCallingCode === '62' ? phone.formatNational() : phone.formatInternational();
}

const CONTACT_COLUMNS = {
  Phone: (entry) => spellPhone(entry.runnerPhone),
  'E-mail': (entry) => entry.runnerEmail,
  'Emergency name': (entry) => entry.emergencyName,
  'Emergency phone': (entry) => spellPhone(entry.emergencyPhone),
  'Blood type': (entry) => entry.bloodType,
};

function columnsOf(event, { withContacts }) {
  const zone = zoneOfPlace(event);
  const atVenue = (instant) => instant && writeVenueTime(instant, zone).replace('T', ' ');
  return {
    BIB: (entry, { code }) => formatBib(code, entry.bibNumber),
    Category: (entry, { code }) => code,
    Name: (entry) => entry.runnerName,
    'Name on BIB': (entry) => entry.bibName,
    Gender: (entry) => entry.gender,
    'Birth date': (entry) => entry.birthDate,
    Shirt: (entry) => entry.shirtSize,
    ...(withContacts && CONTACT_COLUMNS),
    [`Pack collected (${zone.name})`]: (entry) => atVenue(entry.packCollectedAt),
    'Pack collected by': (entry) => entry.packCollectedBy,
    [`Checked in (${zone.name})`]: (entry) => atVenue(entry.checkedInAt),
    Status: (entry) => entry.status,
    // With its hours, or a spreadsheet reads 45:28 as 45 hours.
    'Net time': ({ resultSec }) => resultSec && formatDuration(resultSec).padStart(7, '0:00:00'),
    Rank: (entry) => entry.rank,
  };
}

export async function exportStartList(call, { id, categoryCode, withContacts }) {
  const event = await findOwnEvent(call, id);
  const columns = columnsOf(event, { withContacts });
  const rows = [Object.keys(columns)];
  const categories = categoryCode ? [categoryOf(event, categoryCode)] : event.categories;
  for await (const { category, some } of inOrderOfBib(entrants(call.db).where(hasGoodBib), categories)) {
    const toRow = (entry) => Object.values(columns).map((cellOf) => cellOf(entry, category));
    rows.push(...(await mapWithoutBlocking(some, toRow)));
  }
  return csvFile(
    `start-list-${[event.name, categoryCode, withContacts && 'contacts'].filter(Boolean).join('-')}.csv`,
    rows,
  );
}
