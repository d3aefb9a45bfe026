import { isShipped, whyNotRedeem } from '@bus-ticket-running/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ask } from '../../context/overlays';
import { useCommand } from '../../hooks/useCommand';
import { useFormat } from '../../hooks/useFormat';
import { useLargeText } from '../../hooks/useLargeText';
import { useMe } from '../../hooks/useMe';

/** `redeem(details, onSaved)` asks first, then leads to the redemption. `notice` says what stands in its way. */
export function useRedeeming(reward) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const me = useMe();
  const isLarge = useLargeText();
  const command = useCommand('redeem');
  const { id, name, costPoints } = reward;
  const refusal = command.busy ? null : whyNotRedeem(reward, me.points);
  const short = t('rewards.reward.short');
  const shortHelp = t('rewards.reward.shortHelp', { points: format.points(costPoints - me.points) });
  const notices = {
    out_of_stock: { tone: 'bad', message: t('refusals.out_of_stock') },
    insufficient_points: {
      tone: 'accent',
      icon: 'star-outline',
      // It stands over the button, where large text would leave no room for the reward.
      ...(isLarge ? { message: short } : { title: short, message: shortHelp }),
    },
  };

  async function redeem(details, onSaved) {
    const summary = t('rewards.reward.summary', { name });
    const agreed = await ask({
      title: `${summary}?`,
      message: isShipped(reward) ? details.shippingAddress : t('rewards.reward.givesCode'),
      facts: [
        { label: t('rewards.reward.cost'), value: format.points(costPoints), total: true },
        { label: t('rewards.reward.pointsAfter'), value: format.count(me.points - costPoints) },
      ],
      confirmLabel: t('rewards.reward.confirm'),
    });
    if (!agreed) return;
    const { reply } = await command.run(
      { rewardId: id, expectedCostPoints: costPoints, ...details },
      { summary },
    );
    if (!reply) return;
    onSaved?.();
    navigation.popTo('Rewards');
    navigation.navigate('Redemption', { redemptionId: reply.id });
  }

  return {
    redeem,
    notice: notices[refusal] ?? { tone: 'bad', message: command.problem },
    button: {
      label: t('rewards.reward.redeem', { points: format.points(costPoints) }),
      busy: command.busy,
      disabled: Boolean(refusal),
    },
  };
}
