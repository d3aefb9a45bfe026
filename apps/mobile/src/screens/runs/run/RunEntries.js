import { formatDuration } from '@bus-ticket-running/text';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Card from '../../../components/layout/Card';
import Notice from '../../../components/states/Notice';
import Row from '../../../components/layout/Row';
import Section from '../../../components/layout/Section';
import { useCommand } from '../../../hooks/useCommand';

const TONES = { counted: 'good', private: 'accent', held: 'info', rejected: 'bad' };

/** How a run stands in each of its runner's events, and the way to enter a private one. */
export default function RunEntries({ run }) {
  const { t } = useTranslation();
  if (run.entries.length === 0) return null;
  return (
    <Section title={t('events.title')}>
      {run.entries.map((entry) => (
        <Entry key={entry.registrationId} runId={run.id} entry={entry} />
      ))}
    </Section>
  );
}

function Entry({ runId, entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { standing, raceSec, registrationId, eventId, categoryCode, canEnter, canWithdraw } = entry;
  const command = useCommand(canWithdraw ? 'withdrawRun' : 'enterRun');
  const isTimed = standing === 'counted' && raceSec !== null;

  return (
    <Card style={{ paddingVertical: 8, gap: 4 }}>
      <Row
        icon="flag-outline"
        tone={TONES[standing] ?? 'soft'}
        title={`${entry.eventName} · ${categoryCode}`}
        subtitle={
          isTimed
            ? t('runs.entries.countedIn', { time: formatDuration(raceSec) })
            : t(`runs.entries.${standing}`)
        }
        onPress={() => navigation.navigate('Leaderboard', { eventId, categoryCode })}
      />
      <Notice tone="bad" message={command.problem} />
      {(canEnter || canWithdraw) && (
        <Button
          size="small"
          kind={canWithdraw ? 'secondary' : 'primary'}
          label={t(canWithdraw ? 'runs.entries.withdraw' : 'runs.entries.enter')}
          busy={command.busy}
          onPress={() => command.run({ id: runId, registrationId })}
          style={{ marginBottom: 8 }}
        />
      )}
    </Card>
  );
}
