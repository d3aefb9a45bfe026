import { balanceOn } from '@bus-ticket-running/rules';
import { formatDuration } from '@bus-ticket-running/text';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AgeNote from '../../../components/states/AgeNote';
import Button from '../../../components/buttons/Button';
import PaymentCheckout from '../../../components/checkout/PaymentCheckout';
import Confirmation from '../../../components/overlays/Confirmation';
import Divider from '../../../components/layout/Divider';
import Fact from '../../../components/facts/Fact';
import IconButton from '../../../components/buttons/IconButton';
import Line from '../../../components/layout/Line';
import Loaded from '../../../components/states/Loaded';
import Notice from '../../../components/states/Notice';
import Screen from '../../../components/frame/Screen';
import Text from '../../../components/basics/Text';
import { ask } from '../../../context/overlays';
import { useCheckout } from '../../../hooks/useCheckout';
import { useCommand } from '../../../hooks/useCommand';
import { useFormat } from '../../../hooks/useFormat';
import { useLargeText } from '../../../hooks/useLargeText';
import { useNow } from '../../../hooks/useNow';
import { useRead } from '../../../hooks/useRead';
import { markOwnDataStale } from '../../../services/server/reads';
import { gutters } from '../../../styles/metrics';
import { explainState, stateOfPayment } from './paymentState';
import { purposeOf } from './purposes';

const POLL_MS = 2000;
const ICONS = {
  paid: 'checkmark',
  refunded: 'arrow-undo',
  partlyRefunded: 'arrow-undo',
  refundSending: 'arrow-undo',
  refundOwed: 'arrow-undo',
  declined: 'close',
  expired: 'time-outline',
  abandoned: 'close',
};

// The socket usually says it first. Polling covers a socket that is down, and a return from a wallet app.
const WHILE_PENDING = {
  staleTime: 0,
  refetchInterval: ({ state }) => state.data?.status === 'pending' && POLL_MS,
};

/** The one checkout, for every purpose. Leaving it changes nothing: the payment waits on Home and Pass. */
export default function CheckoutScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useRead('getPayment', { id: route.params.paymentId }, WHILE_PENDING);
  const now = useNow(1000);
  const payment = query.data;

  if (!payment) {
    return (
      <Screen title={t('pass.checkout.title')} bell={false}>
        <Loaded query={query} skeleton={[56, 320]} />
      </Screen>
    );
  }
  const outcome = stateOfPayment(payment, now);
  if (outcome.state === 'pending') return <Pending query={query} now={now} />;
  return <Settled query={query} navigation={navigation} {...outcome} />;
}

function Pending({ query, now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const abandon = useCommand('abandonPayment');
  const isLarge = useLargeText();
  const { origins } = useCheckout();
  const payment = query.data;

  async function giveUp() {
    const agreed = await ask({
      title: t('pass.checkout.giveUpTitle'),
      message: t(
        purposeOf(payment).holdsPlace?.(payment)
          ? 'pass.checkout.giveUpPlace'
          : 'pass.checkout.giveUpMessage',
      ),
      confirmLabel: t('pass.checkout.giveUpConfirm'),
      cancelLabel: t('pass.checkout.keepPaying'),
      destructive: true,
    });
    if (agreed) await abandon.run({ id: payment.id }, { summary: t('pass.checkout.giveUpConfirm') });
  }

  return (
    <Screen title={t('pass.checkout.title')} bell={false} scroll={false}>
      <View style={styles.summary}>
        <Line>
          <View style={styles.words}>
            <Text variant="bodyStrong">
              {t('pass.checkout.waitingFor', { amount: format.idr(payment.amountIdr) })}
            </Text>
            <Text variant="caption" tone="accent" style={styles.countdown}>
              {t('pass.checkout.timeLeft', {
                left: formatDuration((Date.parse(payment.expiresAt) - now) / 1000),
              })}
            </Text>
          </View>
          {isLarge ? (
            <IconButton
              icon="trash-outline"
              tone="bad"
              label={t('pass.checkout.giveUp')}
              disabled={abandon.busy}
              onPress={giveUp}
            />
          ) : (
            <Button
              kind="danger"
              size="small"
              label={t('pass.checkout.giveUp')}
              busy={abandon.busy}
              onPress={giveUp}
            />
          )}
        </Line>
        <AgeNote query={query} />
        <Notice tone="bad" message={abandon.problem} />
      </View>
      <PaymentCheckout checkoutUrl={payment.checkoutUrl} origins={origins} />
    </Screen>
  );
}

function Settled({ query, state, tone, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const payment = query.data;
  const { words, paidTarget, retryTarget } = purposeOf(payment);
  const paid = state === 'paid';
  const target = (paid || payment.status !== 'paid') && (paid ? paidTarget : retryTarget)?.(payment);

  // Polling may have heard it while the socket was down.
  useEffect(() => {
    markOwnDataStale();
  }, [state]);

  return (
    <Screen
      form
      header={false}
      footer={
        <>
          {target && (
            <Button
              label={t(paid ? `${words}.paidAction` : 'pass.checkout.startOver')}
              onPress={() => navigation.replace(...target)}
            />
          )}
          <Button
            kind={target ? 'secondary' : 'primary'}
            label={t('common.done')}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      {payment.status === 'pending' && <AgeNote query={query} />}
      <Confirmation
        icon={ICONS[state]}
        tone={tone}
        title={t(paid ? `${words}.paidTitle` : `pass.checkout.${state}.title`)}
        message={paid ? t(`${words}.paidMessage`) : explainState(payment, state, t, format)}
      >
        <Fact label={t(`${words}.name`)} value={payment.description} />
        <Divider />
        <Fact
          total
          label={t('pass.amount')}
          value={format.idr(payment.amountIdr)}
          tone={paid ? 'accent' : 'plain'}
        />
        {paid && payment.purpose === 'topup' && <NewBalance payment={payment} />}
      </Confirmation>
    </Screen>
  );
}

/** Waits until the pass shows this top-up, so that the old balance never passes for the new. */
function NewBalance({ payment: { id, networkCode } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const pass = useRead('getPass').data;
  if (!pass?.recentEntries.some((entry) => entry.refId === id)) return null;
  return (
    <Fact
      label={t('pass.balanceOf', { network: format.network(networkCode) })}
      value={format.idr(balanceOn(pass.accounts, networkCode))}
    />
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: gutters.list, paddingBottom: 12, gap: 8 },
  words: { flex: 1, paddingLeft: 4 },
  countdown: { fontVariant: ['tabular-nums'] },
});
