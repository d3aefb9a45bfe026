import { useTranslation } from 'react-i18next';
import IconButton from '../../components/buttons/IconButton';
import Row from '../../components/layout/Row';
import RowGroup from '../../components/layout/RowGroup';
import Screen from '../../components/frame/Screen';
import { useMe } from '../../hooks/useMe';
import { useRead } from '../../hooks/useRead';
import ProfilePage from '../community/people/ProfilePage';

const LINKS = [
  { screen: 'Runs', icon: 'footsteps-outline', title: 'community.profile.runHistory' },
  { screen: 'Rewards', icon: 'gift-outline', title: 'community.profile.rewards' },
  { screen: 'Achievements', icon: 'ribbon-outline', title: 'community.profile.achievements' },
  { screen: 'EditProfile', icon: 'person-outline', title: 'account.profile.edit' },
  { screen: 'Settings', icon: 'settings-outline', title: 'community.profile.settings' },
];

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();
  // The way to Settings stays open with no signal, when only the counts are missing.
  const counts = useRead('getProfile', { id: me.id }).data;

  return (
    <Screen
      title={t('account.profile.title')}
      scroll={false}
      actions={
        <IconButton
          icon="search-outline"
          label={t('community.people.find')}
          onPress={() => navigation.navigate('FindPeople')}
        />
      }
    >
      <ProfilePage person={{ ...counts, ...me }} contact={me.phone ?? me.email}>
        <RowGroup>
          {LINKS.map(({ screen, icon, title }) => (
            <Row key={screen} icon={icon} title={t(title)} onPress={() => navigation.navigate(screen)} />
          ))}
        </RowGroup>
      </ProfilePage>
    </Screen>
  );
}
