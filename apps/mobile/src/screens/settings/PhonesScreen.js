import { useTranslation } from 'react-i18next';
import Button from '../../components/buttons/Button';
import Card from '../../components/layout/Card';
import Fact from '../../components/facts/Fact';
import Notice from '../../components/states/Notice';
import PagedList from '../../components/layout/PagedList';
import Row from '../../components/layout/Row';
import Screen from '../../components/frame/Screen';
import StatusPill from '../../components/facts/StatusPill';
import Text from '../../components/basics/Text';
import { ask, toast } from '../../context/overlays';
import { useCommand } from '../../hooks/useCommand';
import { useFormat } from '../../hooks/useFormat';
import { useHomeZone } from '../../hooks/useMe';
import { usePagedRead } from '../../hooks/useRead';

function PhoneCard({ phone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = useHomeZone();
  const command = useCommand('signOutPhone');
  const name = phone.name ?? t('settings.phones.unnamed');

  async function signOut() {
    const agreed = await ask({
      title: t('settings.phones.signOutTitle', { name }),
      message: t('settings.phones.signOutMessage'),
      confirmLabel: t('settings.phones.signOut'),
      destructive: true,
    });
    if (agreed && !(await command.run({ id: phone.id })).error) toast(t('settings.phones.signedOut'));
  }

  return (
    <Card style={{ paddingTop: 6 }}>
      <Row
        icon="phone-portrait-outline"
        title={name}
        subtitle={t(`settings.phones.with.${phone.signedInWith}`)}
        trailing={phone.isCurrent && <StatusPill tone="good" label={t('settings.phones.current')} />}
      />
      <Fact label={t('settings.phones.since')} value={format.dateTime(phone.signedInAt, zone)} />
      {!phone.isCurrent && (
        <>
          <Fact label={t('settings.phones.lastUsed')} value={format.dateTime(phone.lastUsedAt, zone)} />
          <Notice tone="bad" message={command.problem} />
          <Button
            kind="danger"
            size="small"
            label={t('settings.phones.signOut')}
            busy={command.busy}
            onPress={signOut}
          />
        </>
      )}
    </Card>
  );
}

export default function PhonesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.phones.title')} scroll={false}>
      <PagedList
        list={usePagedRead('listPhones', {}, { staleTime: 0 })}
        header={<Text tone="soft">{t('settings.phones.about')}</Text>}
        renderItem={(phone) => <PhoneCard phone={phone} />}
      />
    </Screen>
  );
}
