import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import { useAction } from '../useAction';
import { nameOf } from '../words';

export default function AcceptButton({ person }) {
  const { t } = useTranslation();
  const action = useAction('acceptFollower');
  const say = (key) => t(`community.accept.${key}`, { name: nameOf(person, t) });
  return (
    <Button
      label={say('action')}
      aria-label={say('named')}
      kind="secondary"
      size="small"
      busy={action.busy}
      onPress={() => action.run({ id: person.id }, { done: say('done') })}
    />
  );
}
