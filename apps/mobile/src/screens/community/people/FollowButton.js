import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import IconButton from '../../../components/buttons/IconButton';
import { useAction } from '../useAction';
import { nameOf } from '../words';

function Toggle({ person, size }) {
  const { t } = useTranslation();
  // What the server has confirmed shows before the person is read again.
  const [isFollowed, setFollowed] = useState(person.isFollowed);
  const verb = isFollowed ? 'unfollow' : 'follow';
  const action = useAction(verb);
  const name = nameOf(person, t);

  async function toggle() {
    const done = t(`community.people.${verb}Done`, { name });
    if (await action.run({ id: person.id }, { done })) setFollowed(!isFollowed);
  }

  const label = t(`community.people.${verb}`);
  const labelWithName = `${label} ${name}`;
  if (size === 'icon') {
    return (
      <IconButton
        icon={isFollowed ? 'checkmark-circle' : 'person-add-outline'}
        tone={isFollowed ? 'good' : 'soft'}
        label={labelWithName}
        disabled={action.busy}
        onPress={toggle}
      />
    );
  }
  return (
    <Button
      label={label}
      aria-label={labelWithName}
      kind={isFollowed ? 'secondary' : 'primary'}
      size={size}
      busy={action.busy}
      onPress={toggle}
    />
  );
}

/** `size` is a button's, or 'icon' for a crowded row. */
export default function FollowButton({ person, size }) {
  return <Toggle key={person.isFollowed} person={person} size={size} />;
}
