import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/buttons/IconButton';
import Notice from '../../../components/states/Notice';
import Row from '../../../components/layout/Row';
import RowGroup from '../../../components/layout/RowGroup';
import Screen from '../../../components/frame/Screen';
import Sheet from '../../../components/overlays/Sheet';
import { useMe } from '../../../hooks/useMe';
import { useRead } from '../../../hooks/useRead';
import Missing, { isAtHand } from '../Missing';
import { nameOf } from '../words';
import AcceptButton from './AcceptButton';
import FollowButton from './FollowButton';
import ProfileHead from './ProfileHead';
import ProfilePage from './ProfilePage';
import UnblockButton from './UnblockButton';
import { useBlock, useRemoveFollower } from './useTies';

function PersonMenu({ person }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const block = useBlock(person);
  const removeFollower = useRemoveFollower(person);
  const name = nameOf(person, t);
  const close = () => setOpen(false);
  const choose = (act) => () => {
    close();
    act();
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('community.profile.menu')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('community.profile.menu')} onClose={close}>
          <RowGroup>
            {person.followsYou && (
              <Row
                icon="person-remove-outline"
                title={t('community.removeFollower.named', { name })}
                trailing={false}
                onPress={choose(removeFollower)}
              />
            )}
            <Row
              icon="ban-outline"
              tone="bad"
              titleTone="bad"
              title={t('community.block.named', { name })}
              trailing={false}
              onPress={choose(block)}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

export default function PersonScreen({ route }) {
  const { t } = useTranslation();
  const profile = useRead('getProfile', { id: route.params.userId });
  const person = profile.data;
  const isOther = useMe().id !== person?.id;
  const title = t('account.profile.title');

  if (!isAtHand(profile)) return <Missing title={title} query={profile} words="community.profile.gone" />;
  if (person.isBlocked) {
    return (
      <Screen title={title}>
        <ProfileHead person={person} />
        <Notice icon="ban-outline" message={t('community.blocked.notice')}>
          <UnblockButton person={person} />
        </Notice>
      </Screen>
    );
  }
  return (
    <Screen title={title} scroll={false} actions={isOther && <PersonMenu person={person} />}>
      <ProfilePage person={person}>
        {isOther && <FollowButton person={person} />}
        {person.awaitsAcceptance && (
          <Notice
            icon="lock-closed-outline"
            message={t('community.accept.notice', { name: nameOf(person, t) })}
          >
            <AcceptButton person={person} />
          </Notice>
        )}
      </ProfilePage>
    </Screen>
  );
}
