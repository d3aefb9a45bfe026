import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Card from '../../../components/layout/Card';
import Divider from '../../../components/layout/Divider';
import Fact from '../../../components/facts/Fact';
import { useFormat } from '../../../hooks/useFormat';
import MoveShortfall from '../../../components/money/MoveShortfall';

/** What a balance is short of, and the ways to cover it. A move, worded by `moveWords`, goes on to `onMoved`. */
export default function Shortfall({ shortfall, moveWords, onMoved }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { networkCode, fareIdr, amountIdr, owedIdr = 0, moveFromNetworkCode: fromNetworkCode } = shortfall;
  const words = { amount: format.idr(amountIdr), network: format.network(networkCode) };

  return (
    <>
      <Card>
        <Fact label={t('boarding.fare.label')} value={format.idr(fareIdr)} />
        {owedIdr > 0 && <Fact label={t('boarding.short.owed')} value={format.idr(owedIdr)} />}
        <Fact label={t('pass.balanceOf', words)} value={format.idr(fareIdr + owedIdr - amountIdr)} />
        <Divider />
        <Fact total tone="bad" label={t('boarding.short.by')} value={words.amount} />
      </Card>
      {fromNetworkCode && <MoveShortfall shortfall={shortfall} words={moveWords} onMoved={onMoved} />}
      <Button
        kind={fromNetworkCode ? 'secondary' : 'primary'}
        label={t('pass.topUp.title')}
        onPress={() => navigation.navigate('TopUp', { networkCode, amountIdr })}
      />
    </>
  );
}
