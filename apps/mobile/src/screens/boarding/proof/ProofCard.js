import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import Icon from '../../../components/basics/Icon';
import IconButton from '../../../components/buttons/IconButton';
import Line from '../../../components/layout/Line';
import Text from '../../../components/basics/Text';
import { useRides } from '../../../context/rides';
import { useFormat } from '../../../hooks/useFormat';
import { colors, signals } from '../../../styles/colors';
import { COLUMN_WIDTH, gutters, radii } from '../../../styles/metrics';
import LiveBand from './LiveBand';
import ProofQr from './ProofQr';
import { rideValues } from '../rideWords';

const CREW_LANGUAGE = 'id';
const SHORT_SCREEN = 700;
// The width of a heavy capital, as a share of its size.
const LETTER_WIDTH = 0.76;

/** The largest type, up to `most`, in which a route's code fits on one line. */
const fitting = (code, width, most) => Math.max(22, Math.min(most, width / (code.length * LETTER_WIDTH)));

/** What the driver reads: black on one bright colour, in Indonesian whatever the rider's language. */
export default function ProofCard({ ride, onClose }) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const screen = useWindowDimensions();
  const concession = useRides(({ snapshot }) => snapshot?.concession?.kind);
  const values = rideValues(ride, format);
  const forCrew = (key, more) => t(key, { ...more, lng: CREW_LANGUAGE });
  const ground = signals[ride.status];
  const isShort = screen.height < SHORT_SCREEN;
  const figureSize = isShort ? 60 : 84;
  const routeWidth = Math.min(screen.width, COLUMN_WIDTH) - 2 * gutters.form - 1.4 * figureSize;
  const figure = (fontSize) => [styles.figure, { fontSize, lineHeight: fontSize * 1.1 }];
  const verdict = `boarding.proof.${ride.status}`;
  const spoken = `${t(verdict)}. ${t('boarding.routeNamed', values)}`;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);

  return (
    <View
      testID={ride.isBlank ? undefined : 'proof'}
      style={[styles.card, { backgroundColor: ground }, isShort && styles.tight]}
    >
      <Line gap={8} style={styles.head}>
        <Icon
          name={ride.status === 'paid' ? 'checkmark-circle' : 'cloud-offline'}
          tone="onAccent"
          size={36}
        />
        <View role="heading" accessible style={styles.fill}>
          <Text variant="title" tone="onAccent" maxFontSizeMultiplier={1.1} style={styles.verdict}>
            {forCrew(verdict)}
          </Text>
          {i18n.language !== CREW_LANGUAGE && (
            <Text variant="bodyStrong" tone="onAccent" style={styles.translation}>
              {t(verdict)}
            </Text>
          )}
        </View>
        <IconButton icon="close" tone="onAccent" label={t('common.close')} onPress={onClose} />
      </Line>

      <View style={styles.gutter}>
        <Line spread>
          <Text
            testID="proof-route"
            aria-label={t('boarding.routeNamed', values)}
            tone="onAccent"
            allowFontScaling={false}
            style={[styles.fill, figure(fitting(ride.routeCode, routeWidth, figureSize))]}
          >
            {ride.routeCode}
          </Text>
          <Line
            accessible
            role="img"
            aria-label={t('boarding.riders', { count: values.riders })}
            gap={2}
            style={[styles.riders, ride.companions > 0 && styles.group]}
          >
            <Icon
              name={ride.companions > 0 ? 'people' : 'person'}
              tone="onAccent"
              size={figureSize * 0.42}
              style={ride.companions > 0 && { color: ground }}
            />
            <Text
              tone="onAccent"
              allowFontScaling={false}
              style={[figure(figureSize * 0.8), ride.companions > 0 && { color: ground }]}
            >
              {values.riders}
            </Text>
          </Line>
        </Line>
        <Line spread wrap>
          <Text variant="strong" tone="onAccent" numberOfLines={2} style={styles.place}>
            {[values.network, ride.validatorLabel].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="strong" tone="onAccent">
            {t('boarding.proof.since', values)}
          </Text>
        </Line>
        {ride.basis === 'concession' && concession && (
          <Text variant="heading" centered style={[styles.concession, { color: ground }]}>
            {forCrew(`boarding.proof.concession.${concession}`)}
          </Text>
        )}
      </View>

      <LiveBand networkCode={ride.networkCode} />
      <ProofQr ride={ride} size={isShort ? 168 : 196} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 14,
    paddingTop: 12,
    paddingBottom: 16,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  tight: { gap: 8, paddingTop: 6, paddingBottom: 10 },
  head: { paddingLeft: gutters.list, paddingRight: 8, marginBottom: -6 },
  fill: { flex: 1 },
  verdict: { fontWeight: '900', textTransform: 'uppercase' },
  translation: { marginTop: -3 },
  gutter: { paddingHorizontal: gutters.form, gap: 4 },
  figure: { fontWeight: '900', letterSpacing: -1 },
  riders: { borderRadius: radii.tile },
  group: { paddingHorizontal: 10, backgroundColor: colors.print },
  place: { flexShrink: 1 },
  concession: {
    marginTop: 4,
    paddingVertical: 4,
    borderRadius: 10,
    textTransform: 'uppercase',
    backgroundColor: colors.print,
  },
});
