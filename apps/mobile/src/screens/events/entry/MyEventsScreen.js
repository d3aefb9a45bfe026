import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/states/EmptyState';
import PagedList from '../../../components/layout/PagedList';
import Screen from '../../../components/frame/Screen';
import Tabs from '../../../components/layout/Tabs';
import { useRead } from '../../../hooks/useRead';
import WaitingNotice from '../WaitingNotice';
import EntryCard from './EntryCard';
import { useEntries } from './useEntries';

const PHASES = ['upcoming', 'past'];

export default function MyEventsScreen({ navigation }) {
  const { t } = useTranslation();
  const [phase, setPhase] = useState('upcoming');
  const entries = useEntries();
  const waiting = useRead('listWaiting', {}, { staleTime: 0 }).data?.items;
  const waits = (phase === 'upcoming' && waiting) || [];

  return (
    <Screen title={t('events.mine.title')} scroll={false}>
      <Tabs
        value={phase}
        onChange={setPhase}
        options={PHASES.map((value) => ({ value, label: t(`events.mine.${value}.tab`) }))}
      />
      <PagedList
        key={phase}
        list={{ ...entries.list, items: entries[phase] }}
        renderItem={(entry) => <EntryCard entry={entry} />}
        header={waits.map((wait) => (
          <WaitingNotice key={wait.event.id} event={wait.event} waiting={wait} />
        ))}
        empty={
          waits.length === 0 && (
            <EmptyState
              icon="ribbon-outline"
              title={t(`events.mine.${phase}.empty`)}
              message={t(`events.mine.${phase}.emptyHelp`)}
              action={{
                label: t('events.mine.find'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Events' }),
              }}
            />
          )
        }
      />
    </Screen>
  );
}
