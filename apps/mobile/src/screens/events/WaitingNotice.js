import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/buttons/Button';
import Notice from '../../components/states/Notice';
import { ask } from '../../context/overlays';
import { useCommand } from '../../hooks/useCommand';
import { useCountdown } from '../../hooks/useCountdown';
import { useFormat } from '../../hooks/useFormat';

/** The runner's place in line, or the place that is being held for them, with the way out of either. */
export default function WaitingNotice({ event, waiting }) {
  const { t } = useTranslation();
  const format = useFormat();
  const leave = useCommand('leaveWaitingList');
  const words = `events.waiting.${waiting.status}`;
  const values = { name: event.name, category: waiting.categoryCode };

  async function confirmLeaving() {
    const agreed = await ask({
      title: t(`${words}.leaveTitle`),
      message: t(`${words}.leaveMessage`),
      confirmLabel: t(`${words}.leave`),
      cancelLabel: t('common.notNow'),
      destructive: true,
    });
    if (agreed) await leave.run({ id: event.id });
  }

  const wayOut = (
    <>
      <Notice tone="bad" message={leave.problem} />
      <Button
        kind="secondary"
        size="small"
        label={t(`${words}.leave`)}
        busy={leave.busy}
        onPress={confirmLeaving}
      />
    </>
  );
  if (waiting.status === 'offered') {
    return (
      <Offer eventId={event.id} waiting={waiting} values={values}>
        {wayOut}
      </Offer>
    );
  }
  return (
    <Notice
      icon="people-outline"
      title={t('events.waiting.waiting.title', { position: format.count(waiting.position) })}
      message={t('events.waiting.waiting.message', values)}
    >
      {wayOut}
    </Notice>
  );
}

function Offer({ eventId, waiting, values, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const left = useCountdown(waiting.offerUntil, 'registrations');
  return (
    <Notice
      tone="good"
      icon="hourglass-outline"
      title={t('events.waiting.offered.title', { left })}
      message={t('events.waiting.offered.message', values)}
    >
      <Button
        size="small"
        label={t('events.waiting.offered.take')}
        onPress={() => navigation.navigate('Register', { eventId, categoryCode: waiting.categoryCode })}
      />
      {children}
    </Notice>
  );
}
