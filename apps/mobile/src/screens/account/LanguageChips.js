import { useTranslation } from 'react-i18next';
import Chips from '../../components/forms/Chips';
import { setPreference } from '../../context/preferences';
import { LANGUAGES } from '../../services/wording/language';

export default function LanguageChips() {
  const { t, i18n } = useTranslation();
  return (
    <Chips
      layout="fill"
      label={t('account.profile.language')}
      options={LANGUAGES}
      value={i18n.language}
      onChange={(language) => setPreference({ language })}
    />
  );
}
