import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/states/EmptyState';
import PagedList from '../../../components/layout/PagedList';
import Screen from '../../../components/frame/Screen';
import { usePagedRead } from '../../../hooks/useRead';
import PersonRow from './PersonRow';
import UnblockButton from './UnblockButton';

export default function BlockedScreen() {
  const { t } = useTranslation();
  const list = usePagedRead('listBlocked');
  return (
    <Screen title={t('community.blocked.title')} scroll={false}>
      <PagedList
        list={list}
        renderItem={(person) => (
          <PersonRow person={person}>
            <UnblockButton person={person} />
          </PersonRow>
        )}
        empty={
          <EmptyState
            icon="ban-outline"
            title={t('community.blocked.none')}
            message={t('community.blocked.noneHelp')}
          />
        }
      />
    </Screen>
  );
}
