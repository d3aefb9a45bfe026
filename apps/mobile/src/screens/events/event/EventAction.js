import { hasResult } from '@bus-ticket-running/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Line from '../../../components/Line';
import Text from '../../../components/Text';
import { useCountdown } from '../../../hooks/useCountdown';
import { useFormat } from '../../../hooks/useFormat';
import { colors } from '../../../styles/colors';
import { gutters } from '../../../styles/metrics';
import { nameOfCategory, wordFee } from '../eventWords';
import JoinWaitingList from './JoinWaitingList';

/** The foot of an event's page: the runner's own entry, the results, or Register and why it cannot be pressed. */
export default function EventAction({ event, category }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const own = event.myRegistration;

  if (own) {
    return (
      <Button
        icon={own.bib ? 'ribbon-outline' : 'card-outline'}
        label={t(`events.detail.${hasResult(own) ? 'myResult' : own.bib ? 'myBib' : 'finishEntry'}`, {
          bib: own.bib,
        })}
        onPress={() => navigation.navigate('Entry', { registrationId: own.id }, { pop: true })}
      />
    );
  }
  if (event.status === 'ended' && category.finishers > 0) {
    return (
      <Button
        icon="podium-outline"
        label={t('events.detail.seeResults')}
        onPress={() => navigation.navigate('Leaderboard', { eventId: event.id, categoryCode: category.code })}
      />
    );
  }
  return (
    <>
      <Line style={styles.bar}>
        <View style={styles.words}>
          <Text variant="caption" tone="soft" numberOfLines={1}>
            {nameOfCategory(category)}
          </Text>
          {category.canRegister ? (
            <Text variant="heading">{wordFee(category.feeIdr, t, format)}</Text>
          ) : (
            <WhyNot event={event} code={category.whyNotRegister} />
          )}
        </View>
        <Button
          label={t('events.register.title')}
          disabled={!category.canRegister}
          onPress={() => navigation.navigate('Register', { eventId: event.id, categoryCode: category.code })}
          style={styles.register}
        />
      </Line>
      <JoinWaitingList key={category.code} event={event} category={category} />
    </>
  );
}

function WhyNot({ event, code }) {
  const { t } = useTranslation();
  if (code === 'registration_not_open' && event.registrationOpensAt)
    return <Opening at={event.registrationOpensAt} />;
  return (
    <Text variant={code === 'full' ? 'heading' : 'bodyStrong'} tone={code === 'full' ? 'bad' : 'plain'}>
      {t(`refusals.${code}`)}
    </Text>
  );
}

function Opening({ at }) {
  const { t } = useTranslation();
  const left = useCountdown(at, 'events');
  return (
    <Text role="timer" variant="bodyStrong" tone="accent" style={styles.countdown}>
      {t('events.detail.opensIn', { left })}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Its words would run into the page's own, so a hairline crosses the footer's top edge.
  bar: {
    marginTop: -12,
    paddingTop: 12,
    marginHorizontal: -gutters.list,
    paddingLeft: gutters.form,
    paddingRight: gutters.list,
    borderTopWidth: 1,
    borderColor: colors.hairlineStrong,
  },
  words: { flex: 1 },
  register: { minWidth: '44%' },
  countdown: { fontVariant: ['tabular-nums'] },
});
