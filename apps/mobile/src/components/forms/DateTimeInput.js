import { fromWallClock, toWallClock } from '@bus-ticket-running/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { useFormat } from '../../hooks/useFormat';
import { colors } from '../../styles/colors';
import { radii } from '../../styles/metrics';
import Icon from '../basics/Icon';
import Text from '../basics/Text';
import Touchable from '../basics/Touchable';

// The system's picker works in the phone's own zone, so it is handed the same figures in that zone.
const toPicker = (wallClock) =>
  new Date(wallClock.includes('T') ? `${wallClock}:00` : `${wallClock}T12:00:00`);
const fromPicker = (date) => toWallClock(date.getTime(), { offsetMs: -date.getTimezoneOffset() * 60_000 });

/** Picks a date and time in `zone`. `value`, `min` and `max` are wall-clock times, or dates if `dateOnly`. */
export default function DateTimeInput({ label, value, min, max, zone, dateOnly, onChange }) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const shown = dateOnly ? format.day(value) : format.dateTime(fromWallClock(value, zone), zone);

  return (
    <>
      <Touchable aria-label={`${label}: ${shown}`} onPress={() => setOpen(true)} style={styles.box}>
        <Text variant="strong" style={styles.value}>
          {shown}
        </Text>
        <Icon name="calendar-outline" tone="accent" />
      </Touchable>
      <DateTimePickerModal
        isVisible={open}
        mode={dateOnly ? 'date' : 'datetime'}
        is24Hour
        isDarkModeEnabled
        locale={i18n.language}
        date={toPicker(value)}
        minimumDate={toPicker(min)}
        maximumDate={toPicker(max)}
        confirmTextIOS={t('common.done')}
        cancelTextIOS={t('common.cancel')}
        onCancel={() => setOpen(false)}
        onConfirm={(date) => {
          setOpen(false);
          onChange(dateOnly ? fromPicker(date).split('T')[0] : fromPicker(date));
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 54,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.fieldEdge,
  },
  value: { flex: 1 },
});
