import { useTranslation } from 'react-i18next';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';

export default function HomeRuns() {
  const { t } = useTranslation();
  return (
    <Section title={t('account.home.runs')}>
      <RowGroup>
        <Row icon="walk-outline" tone="soft" title={t('account.home.noRuns')} />
      </RowGroup>
    </Section>
  );
}
