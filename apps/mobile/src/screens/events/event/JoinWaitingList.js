import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Notice from '../../../components/states/Notice';
import { toast } from '../../../context/overlays';
import { useCommand } from '../../../hooks/useCommand';
import { useFormat } from '../../../hooks/useFormat';

/** Shows only where the server allows joining. */
export default function JoinWaitingList({ event, category }) {
  const { t } = useTranslation();
  const format = useFormat();
  const join = useCommand('joinWaitingList');
  if (!category.canJoinWaitingList) return null;

  async function joinList() {
    const { reply } = await join.run({ id: event.id, categoryCode: category.code });
    if (reply?.position) toast(t('events.waiting.joined', { position: format.count(reply.position) }));
  }

  return (
    <>
      <Notice tone="bad" message={join.problem} />
      <Button
        size="small"
        icon="people-outline"
        label={t('events.waiting.join')}
        busy={join.busy}
        onPress={joinList}
      />
    </>
  );
}
