import { useTranslation } from 'react-i18next';
import Loaded from '../../../components/states/Loaded';
import Notice from '../../../components/states/Notice';
import Screen from '../../../components/frame/Screen';
import Section from '../../../components/layout/Section';
import { useRead } from '../../../hooks/useRead';
import ImportCard from './ImportCard';
import PlatformCard from './PlatformCard';

export default function ConnectionsScreen() {
  const { t } = useTranslation();
  const links = useRead('listConnections');
  return (
    <Screen title={t('runs.connections.title')}>
      <Section title={t('runs.connections.platforms')}>
        <Loaded query={links} skeleton={[140]}>
          {({ items }) =>
            items.length === 0 ? (
              <Notice message={t('runs.connections.noPlatforms')} />
            ) : (
              items.map((link) => <PlatformCard key={link.platform} link={link} />)
            )
          }
        </Loaded>
      </Section>
      <Section title={t('runs.files.title')}>
        <ImportCard />
      </Section>
    </Screen>
  );
}
