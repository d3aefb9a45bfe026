import { useTranslation } from 'react-i18next';
import Avatar from '../../components/basics/Avatar';
import Loaded from '../../components/states/Loaded';
import ScanButton from '../../components/buttons/ScanButton';
import Screen from '../../components/frame/Screen';
import Touchable from '../../components/basics/Touchable';
import { useHomeZone, useMe } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';
import { useRead } from '../../hooks/useRead';
import { partOfDay } from '../../utils/partOfDay';
import PassNotices from '../pass/overview/PassNotices';
import BalanceCard from './BalanceCard';
import ProgressCard from '../rewards/ProgressCard';
import { homeSections } from './sections';

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();
  const pass = useRead('getPass');
  const part = partOfDay(useNow(60_000), useHomeZone());

  return (
    <Screen
      eyebrow={t(`account.home.greeting.${part}`)}
      title={me.displayName}
      actions={
        <Touchable
          aria-label={t('account.profile.title')}
          onPress={() => navigation.navigate('Profile')}
          style={{ padding: 4, marginRight: 4 }}
        >
          <Avatar name={me.displayName} url={me.avatarUrl} />
        </Touchable>
      }
    >
      <Loaded query={pass} skeleton={[174]}>
        {(data) => <BalanceCard pass={data} />}
      </Loaded>
      <ScanButton size="tall" />
      <PassNotices pass={pass.data} />
      <ProgressCard me={me} />
      {homeSections.map((HomeSection, index) => (
        <HomeSection key={index} />
      ))}
    </Screen>
  );
}
