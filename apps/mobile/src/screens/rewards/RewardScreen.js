import { isShipped } from '@bus-ticket-running/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/buttons/Button';
import Card from '../../components/layout/Card';
import Fact from '../../components/facts/Fact';
import Loaded from '../../components/states/Loaded';
import Notice from '../../components/states/Notice';
import Screen from '../../components/frame/Screen';
import Text from '../../components/basics/Text';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useMe';
import { useRead } from '../../hooks/useRead';
import RewardPicture from './RewardPicture';
import { useRedeeming } from './useRedeeming';

export default function RewardScreen({ route: { params } }) {
  const { t } = useTranslation();
  const reward = useRead('getReward', { id: params.rewardId });
  return (
    <Screen title={t('rewards.reward.title')} footer={reward.data && <Action reward={reward.data} />}>
      <Loaded isOffer query={reward} skeleton={[200, 80, 120]}>
        {(data) => <Details reward={data} />}
      </Loaded>
    </Screen>
  );
}

function Details({ reward }) {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  return (
    <>
      <RewardPicture reward={reward} />
      <View style={styles.words}>
        <Text variant="label" tone="soft">
          {t(`rewards.type.${reward.type}`)}
        </Text>
        <Text role="heading" aria-level={2} variant="title">
          {reward.name}
        </Text>
        {reward.description && <Text tone="soft">{reward.description}</Text>}
      </View>
      <Card>
        <Fact total label={t('rewards.reward.cost')} value={format.points(reward.costPoints)} />
        <Fact label={t('boarding.points.balance')} value={format.count(me.points)} />
        <Fact label={t('rewards.reward.stock')} value={format.count(reward.stock)} />
      </Card>
      <Text variant="caption" tone="soft" style={styles.words}>
        {t(isShipped(reward) ? 'rewards.reward.isShipped' : 'rewards.reward.givesCode')}
      </Text>
    </>
  );
}

function Action({ reward }) {
  const navigation = useNavigation();
  const { redeem, notice, button } = useRedeeming(reward);
  const askAddress = () => navigation.navigate('Shipping', { rewardId: reward.id });
  return (
    <>
      <Notice {...notice} />
      <Button {...button} onPress={isShipped(reward) ? askAddress : redeem} />
    </>
  );
}

const styles = StyleSheet.create({
  words: { gap: 4, paddingHorizontal: 4 },
});
