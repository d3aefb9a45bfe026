import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sendIntent, useIntents, withdrawIntent } from '../../context/intents';
import { toast } from '../../context/overlays';
import { useRead } from '../../hooks/useRead';
import { describeError } from '../../services/wording/language';
import { markOwnDataStale } from '../../services/server/reads';
import Button from '../buttons/Button';
import Line from '../layout/Line';
import Notice from '../states/Notice';

const WHILE_IN_DOUBT = { gcTime: 0, refetchInterval: 15_000 };

/** Money calls that got no answer, also from before the app was closed. Each clears once its outcome is known. */
export default function UnansweredNotices() {
  const { intents, awaitedKeys } = useIntents();
  return intents
    .filter(({ key }) => !awaitedKeys.includes(key))
    .map((intent) => <Unanswered key={intent.key} intent={intent} />);
}

function wordOutcome({ reply, refusal }, t) {
  if (refusal) return describeError(refusal);
  return t(reply.shortfall ? 'boarding.short.title' : 'common.wentThrough');
}

function Unanswered({ intent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pressed, setPressed] = useState(null);
  const status = useRead('getIntentStatus', { key: intent.key }, WHILE_IN_DOUBT);

  function tell(outcome) {
    markOwnDataStale();
    // A checkout has bought nothing yet, and has a notice of its own.
    if (!outcome.reply?.checkoutUrl)
      toast([intent.summary, wordOutcome(outcome, t)].filter(Boolean).join('. '));
  }

  // With no answer to this either, the next status brings another try.
  const fetchAnswer = useEffectEvent(() => sendIntent(intent).then(tell, () => {}));
  const answeredAt = status.data?.isAnswered && status.dataUpdatedAt;
  useEffect(() => {
    if (answeredAt) fetchAnswer();
  }, [answeredAt]);

  const action = (label, resolve) => ({
    label,
    size: 'small',
    busy: pressed === label,
    async onPress() {
      setPressed(label);
      try {
        const outcome = await resolve(intent);
        tell(outcome);
        if (outcome.reply?.checkoutUrl)
          navigation.navigate('Checkout', { paymentId: outcome.reply.payment.id });
      } catch (error) {
        toast(describeError(error));
      }
      setPressed(null);
    },
  });

  return (
    <Notice tone="accent" title={intent.summary ?? t('common.noAnswer')} message={t('common.unanswered')}>
      <Line wrap gap={8}>
        <Button {...action(t('common.retry'), sendIntent)} />
        <Button kind="quiet" {...action(t('common.callOff'), withdrawIntent)} />
      </Line>
    </Notice>
  );
}
