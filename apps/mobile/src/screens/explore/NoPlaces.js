import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/states/EmptyState';

export default function NoPlaces({ filters, search = '', onClear }) {
  const { t } = useTranslation();
  const hasFilters = Object.keys(filters).length > 0;
  const isNarrowed = hasFilters || search !== '';
  return (
    <EmptyState
      icon={isNarrowed ? 'search-outline' : 'compass-outline'}
      title={t(isNarrowed ? 'explore.list.noMatch' : 'explore.list.empty')}
      message={t(isNarrowed ? 'explore.list.noMatchHelp' : 'explore.list.emptyHelp')}
      action={hasFilters && { label: t('explore.filters.clear'), kind: 'secondary', onPress: onClear }}
    />
  );
}
