import { endpoints, TopUpAmount } from '@bus-ticket-running/contract';
import { balanceOn, MAX_TOP_UP_IDR, MIN_TOP_UP_IDR } from '@bus-ticket-running/rules';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Card from '../../../components/layout/Card';
import ChoiceField from '../../../components/forms/ChoiceField';
import Divider from '../../../components/layout/Divider';
import Fact from '../../../components/facts/Fact';
import Notice from '../../../components/states/Notice';
import Screen from '../../../components/frame/Screen';
import { ask } from '../../../context/overlays';
import { useCheckout } from '../../../hooks/useCheckout';
import { useCommand } from '../../../hooks/useCommand';
import { useFormat } from '../../../hooks/useFormat';
import { SHOWN_NETWORKS, useChosenNetwork } from '../../../hooks/useNetworks';
import { useOnline } from '../../../hooks/useOnline';
import { useRead } from '../../../hooks/useRead';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import AmountField from './AmountField';
import CounterTopUp from './CounterTopUp';
import RidesCovered from '../overview/RidesCovered';

const PRESETS = [10_000, 20_000, 50_000, 100_000, 200_000, 500_000].map((value) => ({ value }));

/** May be opened with `networkCode` and `amountIdr`, such as what a refused scan was short of. */
export default function TopUpScreen({ navigation, route: { params = {} } }) {
  const { isOffered } = useCheckout();
  return isOffered ? (
    <TopUpForm navigation={navigation} params={params} />
  ) : (
    <CounterTopUp onDone={navigation.goBack} />
  );
}

function TopUpForm({ navigation, params }) {
  const { t } = useTranslation();
  const format = useFormat();
  const pass = useRead('getPass').data;
  const [firstNetwork, rememberNetwork, isGuess] = useChosenNetwork(params.networkCode);
  const online = useOnline();
  const form = useSchemaForm(endpoints.startTopUp.body, {
    // A visitor's money must not land on the wrong island.
    networkCode: isGuess ? null : firstNetwork,
    amountIdr: params.amountIdr > 0 ? format.count(Math.max(MIN_TOP_UP_IDR, params.amountIdr)) : '',
  });
  const topUp = useCommand('startTopUp', { form, fieldOf: { over_pass_limit: 'amountIdr' } });

  const [networkCode, typed] = form.watch(['networkCode', 'amountIdr']);
  const amountIdr = TopUpAmount.safeParse(typed).data ?? 0;
  const network = networkCode && format.network(networkCode);
  const afterIdr = pass && networkCode && balanceOn(pass.accounts, networkCode) + amountIdr;

  const submit = form.handleSubmit(async (input) => {
    const summary = t('pass.topUp.summary', { network, amount: format.idr(input.amountIdr) });
    const question = {
      title: `${summary}?`,
      message: t('pass.topUp.next'),
      confirmLabel: t('pass.topUp.toCheckout'),
    };
    if (!(await ask(question))) return;
    const { reply } = await topUp.run(input, { summary });
    if (!reply) return;
    rememberNetwork(input.networkCode);
    navigation.replace('Checkout', { paymentId: reply.payment.id });
  });

  const hint =
    pass?.topUpRoomIdr < MAX_TOP_UP_IDR
      ? t('pass.topUp.room', { room: format.idr(pass.topUpRoomIdr), limit: format.idr(pass.limitIdr) })
      : t('pass.topUp.range', { min: format.idr(MIN_TOP_UP_IDR), max: format.idr(MAX_TOP_UP_IDR) });

  return (
    <Screen
      title={t('pass.topUp.title')}
      footer={
        <>
          <Notice tone="bad" message={topUp.problem} />
          <Button label={t('common.continue')} busy={topUp.busy} onPress={submit} />
        </>
      }
    >
      <Notice icon="cloud-offline-outline" message={!online && t('pass.topUp.offline')} />
      <ChoiceField
        control={form.control}
        name="networkCode"
        layout="fill"
        label={t('pass.topUp.where')}
        options={SHOWN_NETWORKS.map((code) => ({ value: code, label: format.network(code) }))}
      />
      <Card style={{ gap: 14 }}>
        <AmountField
          control={form.control}
          name="amountIdr"
          label={t('pass.amount')}
          hint={hint}
          presetsLabel={t('pass.presets')}
          presets={PRESETS}
          onSubmitEditing={submit}
        />
        <Divider />
        <Fact total label={t('pass.topUp.youPay')} value={format.idr(amountIdr)} />
        {pass && networkCode && (
          <>
            <Fact label={t('pass.balanceAfter', { network })} value={format.idr(afterIdr)} />
            <RidesCovered
              variant="caption"
              networkCode={networkCode}
              balanceIdr={afterIdr}
              concession={pass.concession}
            />
          </>
        )}
      </Card>
    </Screen>
  );
}
