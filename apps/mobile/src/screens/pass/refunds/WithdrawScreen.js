import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Card from '../../../components/layout/Card';
import EmptyState from '../../../components/states/EmptyState';
import Fact from '../../../components/facts/Fact';
import Loaded from '../../../components/states/Loaded';
import Notice from '../../../components/states/Notice';
import Screen from '../../../components/frame/Screen';
import Text from '../../../components/basics/Text';
import { ask } from '../../../context/overlays';
import { useFormat } from '../../../hooks/useFormat';
import { useRead } from '../../../hooks/useRead';
import { useCommandWithCode } from '../../../components/codes/useCommandWithCode';

export default function WithdrawScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useRead('getPass');
  const withdrawal = useCommandWithCode('withdrawBalance');
  const amountIdr = query.data?.totalIdr;

  async function withdraw() {
    const summary = t('refunds.withdraw.summary', { amount: format.idr(amountIdr) });
    const agreed = await ask({
      title: `${summary}?`,
      message: t('refunds.withdraw.warning'),
      confirmLabel: t('refunds.withdraw.confirm'),
    });
    if (agreed && (await withdrawal.run({ amountIdr }, { summary })).reply) navigation.replace('Refunds');
  }

  return (
    <Screen
      title={t('refunds.withdraw.title')}
      footer={
        amountIdr > 0 && (
          <>
            <Notice tone="bad" message={withdrawal.problem} />
            <Button
              label={t('refunds.withdraw.summary', { amount: format.idr(amountIdr) })}
              busy={withdrawal.busy}
              onPress={withdraw}
            />
          </>
        )
      }
    >
      <Loaded query={query} skeleton={[170, 120]}>
        {({ accounts }) =>
          amountIdr === 0 ? (
            <EmptyState
              icon="wallet-outline"
              title={t('refunds.withdraw.empty')}
              action={{ label: t('refunds.title'), onPress: () => navigation.replace('Refunds') }}
            />
          ) : (
            <>
              <Card>
                {accounts.map(({ networkCode, balanceIdr }) => (
                  <Fact
                    key={networkCode}
                    label={format.network(networkCode)}
                    value={format.idr(balanceIdr)}
                  />
                ))}
                <Fact total label={t('refunds.withdraw.total')} value={format.idr(amountIdr)} />
              </Card>
              <Text tone="soft">{t('refunds.withdraw.how')}</Text>
              <Text tone="soft">{t('refunds.withdraw.kept')}</Text>
            </>
          )
        }
      </Loaded>
      {withdrawal.sheet}
    </Screen>
  );
}
