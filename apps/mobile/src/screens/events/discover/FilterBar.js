import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Button from '../../../components/buttons/Button';
import Chips from '../../../components/forms/Chips';
import Icon from '../../../components/basics/Icon';
import Sheet from '../../../components/overlays/Sheet';
import Text from '../../../components/basics/Text';
import Touchable from '../../../components/basics/Touchable';
import { useFormat } from '../../../hooks/useFormat';
import { serverClock } from '../../../services/server/serverClock';
import { colors } from '../../../styles/colors';
import { gutters, radii, TOUCH_TARGET } from '../../../styles/metrics';
import { choicesOf, withFilter } from './filters';

/** A pill for each filter, which shows what is chosen and opens its choices in a sheet. */
export default function FilterBar({ filters, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(null);
  const choices = choicesOf(filters, serverClock.now(), t, format);

  function choose(value) {
    onChange(withFilter(filters, open, value));
    setOpen(null);
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.pills}
      >
        {Object.keys(choices).map((name) => {
          const title = t(`events.filters.${name}`);
          const chosen = choices[name].find(({ value }) => value === filters[name]);
          const tone = chosen ? 'onAccent' : 'plain';
          return (
            <Touchable
              key={name}
              aria-label={chosen ? `${title}: ${chosen.label}` : title}
              onPress={() => setOpen(name)}
              style={[styles.pill, chosen && styles.chosen]}
            >
              <Text variant="bodyStrong" tone={tone}>
                {chosen?.label ?? title}
              </Text>
              <Icon name="chevron-down" tone={tone} size={14} />
            </Touchable>
          );
        })}
      </ScrollView>
      {open && (
        <Sheet title={t(`events.filters.${open}`)} onClose={() => setOpen(null)}>
          <Chips
            label={t(`events.filters.${open}`)}
            layout="fill"
            options={choices[open]}
            value={filters[open]}
            onChange={choose}
          />
          {filters[open] && (
            <Button kind="secondary" label={t('events.filters.remove')} onPress={() => choose(null)} />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -gutters.list },
  pills: { gap: 8, paddingHorizontal: gutters.list },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    paddingLeft: 16,
    paddingRight: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  chosen: { backgroundColor: colors.accent },
});
