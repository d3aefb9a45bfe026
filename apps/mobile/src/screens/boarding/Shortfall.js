import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Fact from '../../components/Fact';
import Notice from '../../components/Notice';
import { useCommand } from '../../hooks/useCommand';
import { useFormat } from '../../hooks/useFormat';

/** What a balance is short of, and the ways to cover it. A move, worded by `moveWords`, goes on to `onMoved`. */
export default function Shortfall({ shortfall, moveWords, onMoved }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const move = useCommand('moveMoney');
  const { networkCode, fareIdr, amountIdr, moveFromNetworkCode: fromNetworkCode } = shortfall;
  const words = { amount: format.idr(amountIdr), network: format.network(networkCode) };

  async function moveAndGoOn() {
    const input = { fromNetworkCode, toNetworkCode: networkCode, amountIdr };
    const { reply } = await move.run(input, { summary: t('pass.move.summary', words) });
    if (reply) onMoved();
  }

  return (
    <>
      <Card>
        <Fact label={t('boarding.fare.label')} value={format.idr(fareIdr)} />
        <Fact label={t('pass.balanceOf', words)} value={format.idr(fareIdr - amountIdr)} />
        <Divider />
        <Fact total tone="bad" label={t('boarding.short.by')} value={words.amount} />
      </Card>
      <Notice tone="bad" message={move.problem} />
      {fromNetworkCode && (
        <Button
          label={t(moveWords, { ...words, other: format.network(fromNetworkCode) })}
          busy={move.busy}
          onPress={moveAndGoOn}
        />
      )}
      <Button
        kind={fromNetworkCode ? 'secondary' : 'primary'}
        label={t('pass.topUp.title')}
        disabled={move.busy}
        onPress={() => navigation.navigate('TopUp', { networkCode, amountIdr })}
      />
    </>
  );
}
