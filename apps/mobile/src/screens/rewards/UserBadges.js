import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/states/EmptyState';
import Loaded from '../../components/states/Loaded';
import Row from '../../components/layout/Row';
import RowGroup from '../../components/layout/RowGroup';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useMe';
import { useRead } from '../../hooks/useRead';
import Medal from './Medal';
import { wordRule } from './rewardWords';

/** The badges that someone has earned, for their profile. */
export default function UserBadges({ userId }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const badges = useRead('listUserBadges', { id: userId });
  const isOwn = useMe().id === userId;
  const seeGoals = {
    label: t('rewards.achievements.title'),
    onPress: () => navigation.navigate('Achievements'),
  };

  return (
    <Loaded query={badges} skeleton={[68, 68]} showAge={false}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon="trophy-outline"
            title={t('rewards.achievements.noneEarned')}
            action={isOwn && seeGoals}
          />
        ) : (
          <RowGroup>
            {items.map((badge) => (
              <Row
                key={badge.id}
                leading={<Medal icon={badge.icon} size={48} />}
                title={badge.name}
                subtitle={wordRule(badge, t, format)}
              />
            ))}
          </RowGroup>
        )
      }
    </Loaded>
  );
}
