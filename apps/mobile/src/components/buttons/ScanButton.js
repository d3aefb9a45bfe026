import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from './Button';

export default function ScanButton(button) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="scan-outline"
      label={t('common.scanToBoard')}
      onPress={() => navigation.navigate('Scan')}
      {...button}
    />
  );
}
