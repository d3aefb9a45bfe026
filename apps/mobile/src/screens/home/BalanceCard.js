import { balanceOn } from '@bus-ticket-running/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/buttons/Button';
import Card from '../../components/layout/Card';
import Line from '../../components/layout/Line';
import Text from '../../components/basics/Text';
import { useFormat } from '../../hooks/useFormat';
import { SHOWN_NETWORKS } from '../../hooks/useNetworks';
import { inks } from '../../styles/colors';
import PendingFare from '../boarding/offline/PendingFare';

export default function BalanceCard({ pass }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  return (
    <Card solid style={styles.card}>
      <View style={styles.total}>
        <Text variant="label" tone="onAccentSoft">
          {t('account.home.balance')}
        </Text>
        <Text testID="total-balance" variant="hero" tone="onAccent">
          {format.idr(pass.totalIdr)}
        </Text>
        <PendingFare tone="onAccent" />
      </View>
      <View style={styles.tear} />
      <Line spread wrap style={styles.foot}>
        <Line gap={20} wrap style={styles.networks}>
          {SHOWN_NETWORKS.map((code) => (
            <View key={code}>
              <Text variant="caption" tone="onAccentSoft">
                {format.network(code)}
              </Text>
              <Text variant="bodyStrong" tone="onAccent">
                {format.idr(balanceOn(pass.accounts, code))}
              </Text>
            </View>
          ))}
        </Line>
        <Button
          kind="secondary"
          size="small"
          label={t('pass.topUp.title')}
          onPress={() => navigation.navigate('TopUp')}
          style={styles.topUp}
        />
      </Line>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, gap: 14, borderWidth: 0 },
  total: { gap: 4 },
  tear: { height: 1, opacity: 0.25, backgroundColor: inks.onAccentSoft },
  foot: { rowGap: 12 },
  networks: { flexGrow: 1000, flexShrink: 1 },
  topUp: { flexGrow: 1 },
});
