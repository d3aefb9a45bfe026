import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { forgetIntent, useIntents } from '../context/intents';
import { toast } from '../context/overlays';
import { useCommand } from '../hooks/useCommand';
import { describeError } from '../services/language';
import Button from './Button';
import Line from './Line';
import Notice from './Notice';

/** Money calls that got no answer, also from before the app was closed, each with its retry. */
export default function UnansweredNotices() {
  const intents = useIntents((state) => state.intents);
  return intents.map((intent) => <Unanswered key={intent.key} intent={intent} />);
}

function Unanswered({ intent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const command = useCommand(intent.name);
  if (intent.sending && !command.busy) return null;

  async function retry() {
    const { reply, error } = await command.run(intent.input);
    if (error) toast(describeError(error));
    else if (reply.shortfall) toast(t('boarding.short.title'));
    else if (reply.checkoutUrl) navigation.navigate('Checkout', { paymentId: reply.payment.id });
    else toast(t('common.wentThrough'));
  }

  return (
    <Notice tone="accent" title={intent.summary ?? t('common.noAnswer')} message={t('common.unanswered')}>
      <Line wrap gap={8}>
        <Button size="small" label={t('common.retry')} busy={command.busy} onPress={retry} />
        <Button size="small" kind="quiet" label={t('common.dismiss')} onPress={() => forgetIntent(intent)} />
      </Line>
    </Notice>
  );
}
