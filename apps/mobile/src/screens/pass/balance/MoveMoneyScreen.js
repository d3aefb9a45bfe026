import { endpoints } from '@bus-ticket-running/contract';
import { balanceOn, otherNetwork } from '@bus-ticket-running/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AgeNote from '../../../components/states/AgeNote';
import Button from '../../../components/buttons/Button';
import Card from '../../../components/layout/Card';
import Confirmation from '../../../components/overlays/Confirmation';
import EmptyState from '../../../components/states/EmptyState';
import Fact from '../../../components/facts/Fact';
import IconButton from '../../../components/buttons/IconButton';
import Line from '../../../components/layout/Line';
import Loaded from '../../../components/states/Loaded';
import Notice from '../../../components/states/Notice';
import Screen from '../../../components/frame/Screen';
import Text from '../../../components/basics/Text';
import { ask } from '../../../context/overlays';
import { useCommand } from '../../../hooks/useCommand';
import { useFormat } from '../../../hooks/useFormat';
import { useLargeText } from '../../../hooks/useLargeText';
import { SHOWN_NETWORKS, useChosenNetwork } from '../../../hooks/useNetworks';
import { useRead } from '../../../hooks/useRead';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { colors } from '../../../styles/colors';
import { radii } from '../../../styles/metrics';
import AmountField from './AmountField';

const PRESETS_IDR = [10_000, 20_000];

/** May be opened with `fromNetworkCode`. */
export default function MoveMoneyScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useRead('getPass');
  const [moved, setMoved] = useState(null);

  if (moved) return <Moved {...moved} onDone={navigation.goBack} />;
  if (query.data?.totalIdr > 0)
    return <MoveForm query={query} asked={route.params?.fromNetworkCode} onMoved={setMoved} />;
  return (
    <Screen title={t('pass.move.title')}>
      <Loaded query={query} skeleton={[110, 200]}>
        {() => (
          <EmptyState
            icon="swap-horizontal-outline"
            title={t('pass.move.empty')}
            message={t('pass.move.emptyHelp')}
            action={{ label: t('pass.topUp.title'), onPress: () => navigation.replace('TopUp') }}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function MoveForm({ query, asked, onMoved }) {
  const pass = query.data;
  const { t } = useTranslation();
  const format = useFormat();
  const isLarge = useLargeText();
  const [chosen] = useChosenNetwork(asked);
  const firstFrom = balanceOn(pass.accounts, chosen) > 0 ? chosen : otherNetwork(chosen);
  const form = useSchemaForm(endpoints.moveMoney.body, {
    fromNetworkCode: firstFrom,
    toNetworkCode: otherNetwork(firstFrom),
    amountIdr: '',
  });
  const move = useCommand('moveMoney', { form, fieldOf: { insufficient_balance: 'amountIdr' } });
  const [from, to] = form.watch(['fromNetworkCode', 'toNetworkCode']);
  const availableIdr = balanceOn(pass.accounts, from);

  const presets = PRESETS_IDR.filter((value) => value < availableIdr).map((value) => ({ value }));
  if (availableIdr > 0) presets.push({ value: availableIdr, label: t('pass.move.all') });

  function swap() {
    form.setValue('fromNetworkCode', to);
    form.setValue('toNetworkCode', from);
    form.clearErrors();
  }

  const submit = form.handleSubmit(async (input) => {
    if (input.amountIdr > availableIdr)
      return form.setError('amountIdr', { message: 'insufficient_balance' });
    const summary = t('pass.move.summary', {
      amount: format.idr(input.amountIdr),
      network: format.network(to),
    });
    const after = (code, deltaIdr) => ({
      label: t('pass.balanceAfter', { network: format.network(code) }),
      value: format.idr(balanceOn(pass.accounts, code) + deltaIdr),
    });
    const facts = [after(from, -input.amountIdr), after(to, input.amountIdr)];
    if (!(await ask({ title: `${summary}?`, facts, confirmLabel: t('pass.move.confirm') }))) return;
    const { reply } = await move.run(input, { summary });
    if (reply) onMoved({ pass: reply, amountIdr: input.amountIdr, to });
  });

  const end = (label, code, align) => (
    <View style={isLarge ? styles.stackedEnd : [styles.end, { alignItems: align }]}>
      <Text variant="tag" tone="soft">
        {label}
      </Text>
      <Text variant="heading">{format.network(code)}</Text>
      <Text tone="accent">{format.idr(balanceOn(pass.accounts, code))}</Text>
    </View>
  );

  return (
    <Screen
      title={t('pass.move.title')}
      footer={
        <>
          <Notice tone="bad" message={move.problem} />
          <Button label={t('common.continue')} busy={move.busy} onPress={submit} />
        </>
      }
    >
      <AgeNote query={query} />
      <Card>
        <Line gap={8} style={isLarge && styles.stacked}>
          {end(t('pass.move.from'), from, 'flex-start')}
          <IconButton
            icon={isLarge ? 'swap-vertical' : 'swap-horizontal'}
            tone="accent"
            label={t('pass.move.swap')}
            onPress={swap}
            style={styles.swap}
          />
          {end(t('pass.move.to'), to, 'flex-end')}
        </Line>
      </Card>
      <Card>
        <AmountField
          control={form.control}
          name="amountIdr"
          label={t('pass.amount')}
          hint={t('pass.move.free')}
          presetsLabel={t('pass.presets')}
          presets={presets}
          onSubmitEditing={submit}
        />
      </Card>
    </Screen>
  );
}

function Moved({ pass, amountIdr, to, onDone }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Screen form header={false} footer={<Button label={t('common.done')} onPress={onDone} />}>
      <Confirmation
        title={t('pass.move.done', { amount: format.idr(amountIdr), network: format.network(to) })}
      >
        {SHOWN_NETWORKS.map((code) => (
          <Fact
            key={code}
            label={t('pass.balanceOf', { network: format.network(code) })}
            value={format.idr(balanceOn(pass.accounts, code))}
          />
        ))}
      </Confirmation>
    </Screen>
  );
}

const styles = StyleSheet.create({
  end: { flex: 1, gap: 2 },
  stacked: { flexDirection: 'column', rowGap: 8 },
  stackedEnd: { alignItems: 'center' },
  swap: { borderRadius: radii.pill, backgroundColor: colors.control },
});
