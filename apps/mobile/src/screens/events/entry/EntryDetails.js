import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Card from '../../../components/layout/Card';
import Fact from '../../../components/facts/Fact';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { wordFee } from '../eventWords';
import { showBirthDate } from '../register/birthDates';
import { wordCategory } from './entryWords';

export default function EntryDetails({ entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const facts = {
    runnerName: entry.runnerName,
    categoryCode: wordCategory(entry, format),
    fee: wordFee(entry.feeIdr, t, format),
    shirtSize: entry.shirtSize,
    bibName: entry.bibName,
    birthDate: entry.birthDate && showBirthDate(entry.birthDate),
    gender: entry.gender && t(`events.genders.${entry.gender}`),
    bloodType: entry.bloodType && t(`events.bloodTypes.${entry.bloodType}`),
    emergencyName: entry.emergencyName,
    emergencyPhone: entry.emergencyPhone,
  };

  return (
    <Card label={t('events.entry.details')}>
      {Object.entries(facts).map(
        ([name, value]) => value && <Fact key={name} label={t(`events.details.${name}`)} value={value} />,
      )}
      {entry.canEdit && (
        <Button
          kind="secondary"
          size="small"
          icon="create-outline"
          label={t('events.entry.edit')}
          onPress={() => navigation.navigate('EditEntry', { registrationId: entry.id })}
        />
      )}
      {!entry.canEdit && entry.status === 'confirmed' && (
        <Text variant="caption" tone="faint">
          {t('events.entry.cannotEdit')} {t(`refusals.${entry.whyNotEdit}`)}
        </Text>
      )}
    </Card>
  );
}
