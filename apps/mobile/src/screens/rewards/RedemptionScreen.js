import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/buttons/Button';
import Card from '../../components/layout/Card';
import Confirmation from '../../components/overlays/Confirmation';
import Fact from '../../components/facts/Fact';
import Loaded from '../../components/states/Loaded';
import Notice from '../../components/states/Notice';
import Screen from '../../components/frame/Screen';
import Text from '../../components/basics/Text';
import { ask, toast } from '../../context/overlays';
import { useCommand } from '../../hooks/useCommand';
import { useFormat } from '../../hooks/useFormat';
import { useHomeZone } from '../../hooks/useMe';
import { useRead } from '../../hooks/useRead';
import { STATUS_LOOKS } from './rewardWords';

export default function RedemptionScreen({ route: { params } }) {
  const { t } = useTranslation();
  const redemption = useRead('getRedemption', { id: params.redemptionId });
  return (
    <Screen title={t('rewards.redemption.title')}>
      <Loaded query={redemption} skeleton={[180, 120, 120]}>
        {(data) => <Details redemption={data} />}
      </Loaded>
    </Screen>
  );
}

function Details({ redemption }) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = useHomeZone();
  const { reward, status, code, createdAt, shippedAt, cancelledAt } = redemption;
  const when = (instant) => format.dateTime(instant, zone);

  return (
    <>
      <View>
        <Confirmation
          {...STATUS_LOOKS[status]}
          title={t(`rewards.redemption.headline.${status}`)}
          message={reward.name}
        />
      </View>
      {code && <Code {...redemption} />}
      {status === 'requested' && <Notice message={t('rewards.redemption.willTell')} />}
      <Words label={t('rewards.redemption.reason')} text={redemption.cancelReason} />
      <Words label={t('rewards.redemption.tracking')} text={redemption.shippingNote} />
      <Words label={t('rewards.redemption.address')} text={redemption.shippingAddress} />
      <Card>
        <Fact
          label={t('rewards.redemption.status')}
          value={t(`rewards.statuses.${status}`)}
          tone={STATUS_LOOKS[status].tone}
        />
        <Fact label={t('rewards.reward.cost')} value={format.points(redemption.costPoints)} />
        <Fact label={t('rewards.redemption.redeemed')} value={when(createdAt)} />
        {shippedAt && <Fact label={t('rewards.statuses.shipped')} value={when(shippedAt)} />}
        {cancelledAt && <Fact label={t('rewards.statuses.cancelled')} value={when(cancelledAt)} />}
      </Card>
      <Cancel redemption={redemption} />
    </>
  );
}

function Words({ label, text }) {
  if (!text) return null;
  return (
    <Card label={label}>
      <Text selectable>{text}</Text>
    </Card>
  );
}

function Code({ code, instructions }) {
  const { t } = useTranslation();
  async function copy() {
    if (await setStringAsync(code)) toast(t('rewards.redemption.copied'));
  }
  return (
    <>
      <Card solid label={t('rewards.redemption.code')} style={styles.voucher}>
        <Text
          testID="voucher-code"
          selectable
          variant="heading"
          maxFontSizeMultiplier={1.1}
          tone="onAccent"
          centered
          style={styles.code}
        >
          {code}
        </Text>
        {instructions && (
          <Text tone="onAccentSoft" centered>
            {instructions}
          </Text>
        )}
      </Card>
      <Button kind="secondary" icon="copy-outline" label={t('rewards.redemption.copy')} onPress={copy} />
    </>
  );
}

function Cancel({ redemption: { id, reward, costPoints, canCancel } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const command = useCommand('cancelRedemption');

  async function cancel() {
    const summary = t('rewards.redemption.cancelSummary', { name: reward.name });
    const agreed = await ask({
      title: `${summary}?`,
      message: t('rewards.redemption.cancelHelp', { points: format.points(costPoints) }),
      confirmLabel: t('rewards.redemption.cancel'),
      cancelLabel: t('rewards.redemption.keep'),
      destructive: true,
    });
    if (agreed) await command.run({ id }, { summary });
  }

  return (
    <>
      <Notice tone="bad" message={command.problem} />
      {canCancel && (
        <Button kind="danger" label={t('rewards.redemption.cancel')} busy={command.busy} onPress={cancel} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  voucher: { alignItems: 'center', paddingVertical: 20 },
  code: { alignSelf: 'stretch', fontSize: 22, fontWeight: '800', letterSpacing: 1.5 },
});
