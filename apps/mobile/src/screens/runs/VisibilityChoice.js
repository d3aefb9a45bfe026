import { useTranslation } from 'react-i18next';
import Chips from '../../components/forms/Chips';
import FieldFrame from '../../components/forms/FieldFrame';
import { visibilityOptions } from './runWords';

export default function VisibilityChoice({ value, onChange }) {
  const { t } = useTranslation();
  const label = t('runs.visibility.label');
  return (
    <FieldFrame label={label} hint={t(`runs.visibility.hints.${value}`)}>
      <Chips layout="fill" label={label} options={visibilityOptions(t)} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
