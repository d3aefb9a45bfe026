import { AttractionCategory } from '@bus-ticket-running/contract';
import { CITIES } from '@bus-ticket-running/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chips from '../../components/forms/Chips';

const ANY = 'any';

/** A line of chips for the city and one for the category. `filters` has only those that are chosen. */
export default function PlaceFilters({ filters, onChange }) {
  const { t } = useTranslation();

  function chipsOf(name, values, words) {
    const { [name]: chosen = ANY, ...others } = filters;
    return (
      <Chips
        layout="scroll"
        label={t(`explore.filters.${name}`)}
        value={chosen}
        onChange={(value) => onChange(value === ANY ? others : { ...others, [name]: value })}
        options={[
          { value: ANY, label: t(`explore.filters.any.${name}`) },
          ...values.map((value) => ({ value, label: t(`${words}.${value}`) })),
        ]}
      />
    );
  }

  return (
    <View style={{ gap: 8 }}>
      {chipsOf('city', CITIES, 'common.cities')}
      {chipsOf('category', AttractionCategory.options, 'explore.categories')}
    </View>
  );
}
