import { PayoutAccount } from '@bus-ticket-running/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Card from '../../../components/layout/Card';
import Chips from '../../../components/forms/Chips';
import Fact from '../../../components/facts/Fact';
import Loaded from '../../../components/states/Loaded';
import NetworkChips from '../../../components/forms/NetworkChips';
import Notice from '../../../components/states/Notice';
import Screen from '../../../components/frame/Screen';
import Text from '../../../components/basics/Text';
import TextField from '../../../components/forms/TextField';
import { ask } from '../../../context/overlays';
import { useCommand } from '../../../hooks/useCommand';
import { useFormat } from '../../../hooks/useFormat';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useRead } from '../../../hooks/useRead';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useChosenNetwork } from '../../../hooks/useNetworks';
import { useCommandWithCode } from '../../../components/codes/useCommandWithCode';

export default function RefundWayScreen({ navigation, route }) {
  const { refundId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const query = useRead('getRefund', { id: refundId });
  const [way, setWay] = useState('pass');
  const [networkCode, chooseNetwork] = useChosenNetwork();
  const form = useSchemaForm(PayoutAccount, { provider: '', number: '', holder: '' });
  const markSaved = useLeaveGuard(form.formState.isDirty);
  const commands = {
    pass: useCommand('takeRefundToPass'),
    counter: useCommandWithCode('takeRefundAtCounter'),
    account: useCommandWithCode('takeRefundToAccount', { form }),
  };
  const command = commands[way];
  const amount = query.data && format.idr(query.data.amountIdr);

  async function choose(details) {
    const { reply } = await command.run(
      { id: refundId, ...details },
      { summary: t('refunds.of', { amount }) },
    );
    if (!reply) return;
    markSaved();
    navigation.popTo('Refund', { refundId });
  }

  async function checkAccount(account) {
    const agreed = await ask({
      title: t('refunds.checkAccount', { amount }),
      facts: Object.entries(account).map(([name, value]) => ({ label: t(`refunds.facts.${name}`), value })),
      confirmLabel: t('refunds.accountIsRight'),
    });
    if (agreed) await choose(account);
  }

  const submit = {
    pass: () => choose({ networkCode }),
    counter: () => choose(),
    account: form.handleSubmit(checkAccount),
  }[way];
  const fieldOf = (name) => ({
    control: form.control,
    name,
    label: t(`refunds.facts.${name}`),
    autoCorrect: false,
  });

  return (
    <Screen
      title={t('refunds.one')}
      bell={false}
      footer={
        <>
          <Notice tone="bad" message={command.problem} />
          <Button
            label={t(`refunds.ways.${way}.action`)}
            disabled={!amount}
            busy={command.busy}
            onPress={submit}
          />
        </>
      }
    >
      <Loaded query={query} skeleton={[74, 170]}>
        {(refund) => (
          <>
            <Card>
              <Fact total label={refund.description ?? t('refunds.withdrawn')} value={amount} />
            </Card>
            <Chips
              label={t('refunds.choose')}
              options={Object.keys(commands).map((value) => ({
                value,
                label: t(`refunds.ways.${value}.name`),
              }))}
              value={way}
              onChange={setWay}
            />
            <Card>
              <Text tone="soft">{t(`refunds.ways.${way}.help`)}</Text>
              {way === 'pass' && <NetworkChips value={networkCode} onChange={chooseNetwork} />}
              {way === 'account' && (
                <>
                  <TextField {...fieldOf('provider')} hint={t('refunds.providerHint')} />
                  <TextField
                    {...fieldOf('number')}
                    hint={t('refunds.numberHint')}
                    autoCapitalize="characters"
                  />
                  <TextField {...fieldOf('holder')} autoComplete="name" onSubmitEditing={submit} />
                </>
              )}
            </Card>
          </>
        )}
      </Loaded>
      {command.sheet}
    </Screen>
  );
}
