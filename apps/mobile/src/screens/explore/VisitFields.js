import { DAY_MS, localDate, MAX_BOOKING_QTY, startOfDate } from '@bus-ticket-running/rules';
import { formatInZone } from '@bus-ticket-running/text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Chips from '../../components/forms/Chips';
import DateTimeInput from '../../components/forms/DateTimeInput';
import FieldFrame from '../../components/forms/FieldFrame';
import IconButton from '../../components/buttons/IconButton';
import Line from '../../components/layout/Line';
import Text from '../../components/basics/Text';
import { useFormat } from '../../hooks/useFormat';
import { colors } from '../../styles/colors';
import { radii } from '../../styles/metrics';

const errorOf = (fault) => fault && { message: fault };

/** The date, the number of people and the way to pay of a `useVisitOrder`. */
export default function VisitFields({ order, zone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { faults, placesLeft, qty } = order;

  function wordDate(date) {
    if (date === localDate(order.now, zone)) return t('explore.book.today');
    if (date === localDate(order.now + DAY_MS, zone)) return t('explore.book.tomorrow');
    return formatInZone(startOfDate(date, zone), zone, format.language, 'ddd D');
  }

  return (
    <>
      <FieldFrame
        label={t('explore.book.date')}
        error={errorOf(faults.visitDate)}
        hint={!faults.visitDate && format.day(order.visitDate)}
      >
        <Chips
          layout="fill"
          label={t('explore.book.nextDates')}
          value={order.visitDate}
          onChange={order.setVisitDate}
          options={order.suggestedDates.map((date) => ({ value: date, label: wordDate(date) }))}
        />
        <DateTimeInput
          dateOnly
          label={t('explore.book.date')}
          value={order.visitDate}
          min={order.range.first}
          max={order.range.last}
          onChange={order.setVisitDate}
        />
      </FieldFrame>
      <FieldFrame
        label={t('explore.book.people')}
        error={errorOf(faults.qty)}
        hint={
          placesLeft > 0 &&
          t('explore.book.placesLeft', { count: placesLeft, places: format.count(placesLeft) })
        }
      >
        <Line spread style={styles.stepper}>
          <IconButton
            icon="remove"
            label={t('explore.book.fewer')}
            disabled={qty === 1}
            onPress={() => order.setQty(qty - 1)}
          />
          <Text variant="strong" aria-live="polite">
            {t('explore.people', { count: qty })}
          </Text>
          <IconButton
            icon="add"
            label={t('explore.book.more')}
            disabled={qty >= Math.min(MAX_BOOKING_QTY, placesLeft ?? Infinity)}
            onPress={() => order.setQty(qty + 1)}
          />
        </Line>
      </FieldFrame>
      <FieldFrame
        label={t('explore.book.payWith')}
        error={errorOf(faults.paidWith)}
        hint={
          order.ways.includes('points') && t('explore.book.youHave', { points: format.points(order.points) })
        }
      >
        <Chips
          layout="fill"
          label={t('explore.book.payWith')}
          value={order.paidWith}
          onChange={order.setPaidWith}
          options={order.ways.map((way) => ({ value: way, label: t(`explore.paidWith.${way}`) }))}
        />
      </FieldFrame>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { padding: 4, borderWidth: 1, borderRadius: radii.field, borderColor: colors.fieldEdge },
});
