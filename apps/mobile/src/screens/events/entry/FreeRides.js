import { localDate, networkOfCity, zoneOfPlace } from '@bus-ticket-running/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Notice from '../../../components/states/Notice';
import Row from '../../../components/layout/Row';
import RowGroup from '../../../components/layout/RowGroup';
import Section from '../../../components/layout/Section';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useRead } from '../../../hooks/useRead';

/** The days still to come on which this BIB rides free, each leading to its ticket once that is issued. */
export default function FreeRides({ entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const tickets = useRead('getPass').data?.tickets ?? [];
  const zone = zoneOfPlace(entry.event);
  const networkCode = networkOfCity(entry.event.city);
  const today = localDate(useNow(), zone);
  const dates = entry.freeRideDates.filter((date) => date >= today);
  if (dates.length === 0) return null;

  function renderDay(date) {
    const ticket = tickets.find(
      (each) =>
        each.paidWith === 'grant' &&
        each.networkCode === networkCode &&
        localDate(Date.parse(each.validFrom), zone) === date,
    );
    const subtitle = ticket && t(date === today ? 'events.bus.today' : 'events.bus.ready');
    return (
      <Row
        key={date}
        icon="bus-outline"
        tone={ticket ? 'good' : 'soft'}
        title={format.day(date)}
        subtitle={subtitle}
        onPress={ticket && (() => navigation.navigate('Ticket', { ticketId: ticket.id }))}
      />
    );
  }

  return (
    <Section title={t('events.list.freeRides', { network: format.network(networkCode) })}>
      <RowGroup>{dates.map(renderDay)}</RowGroup>
      <Notice
        message={
          entry.freeRidesFrom &&
          t('events.bus.issuedAt', { time: format.dateTime(entry.freeRidesFrom, zone) })
        }
      />
    </Section>
  );
}
