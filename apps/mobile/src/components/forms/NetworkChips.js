import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { SHOWN_NETWORKS } from '../../hooks/useNetworks';
import Chips from './Chips';

/** The Bali / Jogja selector. */
export default function NetworkChips({ value, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const options = SHOWN_NETWORKS.map((code) => ({ value: code, label: format.network(code) }));
  return (
    <Chips layout="fill" label={t('common.network')} options={options} value={value} onChange={onChange} />
  );
}
