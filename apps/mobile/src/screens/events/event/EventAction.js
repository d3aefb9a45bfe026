import { hasResult } from '@bus-ticket-running/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/buttons/Button';
import Line from '../../../components/layout/Line';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useLargeText } from '../../../hooks/useLargeText';
import { colors } from '../../../styles/colors';
import { gutters } from '../../../styles/metrics';
import { nameOfCategory, opensLater, wordFee } from '../eventWords';
import OpeningCountdown from '../OpeningCountdown';
import JoinWaitingList from './JoinWaitingList';

/** The foot of an event's page: the runner's own entry, the results, or Register and why it cannot be pressed. */
export default function EventAction({ event, category }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isLarge = useLargeText();
  const navigation = useNavigation();
  const own = event.myRegistration;
  const openForm = () => navigation.navigate('Register', { eventId: event.id, categoryCode: category.code });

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
      <Line style={[styles.bar, isLarge && styles.stacked]}>
        <View style={!isLarge && styles.words}>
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
          onPress={openForm}
          style={styles.register}
        />
      </Line>
      {opensLater(event) && (
        <Button
          kind="secondary"
          size="small"
          icon="create-outline"
          label={t('events.detail.getReady')}
          onPress={openForm}
        />
      )}
      <JoinWaitingList key={category.code} event={event} category={category} />
    </>
  );
}

function WhyNot({ event, code }) {
  const { t } = useTranslation();
  if (opensLater(event)) return <OpeningCountdown event={event} />;
  return (
    <Text variant={code === 'full' ? 'heading' : 'bodyStrong'} tone={code === 'full' ? 'bad' : 'plain'}>
      {t(`refusals.${code}`)}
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
  stacked: { flexDirection: 'column', alignItems: 'stretch', rowGap: 8 },
  words: { flex: 1 },
  register: { minWidth: '44%' },
});
