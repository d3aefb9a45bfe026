import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Notice from '../../../components/states/Notice';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { nameOfCategory, opensLater } from '../eventWords';
import OpeningCountdown from '../OpeningCountdown';

/** Why the form cannot be sent for `category`. Waiting, for the opening or for a place, is not an error. */
export default function WhyNotNow({ event, category }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { whyNotRegister: code } = category;

  if (opensLater(event)) {
    return (
      <View>
        <OpeningCountdown event={event} centered />
        <Text variant="caption" tone="soft" centered>
          {t('events.register.stay')}
        </Text>
      </View>
    );
  }
  if (code !== 'full') return <Notice tone="bad" message={t(`refusals.${code}`)} />;
  if (event.myWaiting?.categoryCode !== category.code) {
    return <Notice tone="bad" message={t('events.register.filledUp', { name: nameOfCategory(category) })} />;
  }
  return (
    <Notice
      icon="people-outline"
      title={t('events.waiting.waiting.title', { position: format.count(event.myWaiting.position) })}
      message={t('events.register.inLine')}
    />
  );
}
