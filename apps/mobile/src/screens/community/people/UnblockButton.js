import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import { useUnblock } from './useTies';

export default function UnblockButton({ person }) {
  const { t } = useTranslation();
  const unblock = useUnblock(person);
  return <Button label={t('community.unblock.action')} kind="secondary" size="small" onPress={unblock} />;
}
