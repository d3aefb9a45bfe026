import { balanceOn, otherNetwork, WIB } from '@bus-ticket-running/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../../components/layout/Card';
import Divider from '../../../components/layout/Divider';
import Fact from '../../../components/facts/Fact';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useNetwork } from '../../../hooks/useNetworks';
import { useNow } from '../../../hooks/useNow';
import PendingFare from '../../boarding/offline/PendingFare';
import RidesCovered from './RidesCovered';

export default function WalletCard({ pass, networkCode }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const network = useNetwork(networkCode);
  const balanceIdr = balanceOn(pass.accounts, networkCode);
  const other = otherNetwork(networkCode);
  const concessionEnd = Date.parse(pass.concession?.validUntil);

  return (
    <Card label={network?.name ?? format.network(networkCode)} style={{ padding: 20, gap: 10 }}>
      <View style={{ gap: 2 }}>
        <Text testID="network-balance" variant="hero" tone="accent">
          {format.idr(balanceIdr)}
        </Text>
        <PendingFare networkCode={networkCode} tone="info" />
        <RidesCovered networkCode={networkCode} balanceIdr={balanceIdr} concession={pass.concession} />
        {now < concessionEnd && (
          <Text tone="good">
            {t(`pass.wallet.${pass.concession.kind}`, { date: format.date(concessionEnd - 1, WIB) })}
          </Text>
        )}
      </View>
      <Divider />
      <Fact
        label={t('pass.balanceOf', { network: format.network(other) })}
        value={format.idr(balanceOn(pass.accounts, other))}
      />
      <Fact testID="pass-total" label={t('pass.wallet.total')} value={format.idr(pass.totalIdr)} />
    </Card>
  );
}
