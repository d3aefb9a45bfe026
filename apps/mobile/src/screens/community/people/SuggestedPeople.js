import { useTranslation } from 'react-i18next';
import Loaded from '../../../components/states/Loaded';
import Section from '../../../components/layout/Section';
import Text from '../../../components/basics/Text';
import { useRead } from '../../../hooks/useRead';
import PersonRow from './PersonRow';

export default function SuggestedPeople() {
  const { t } = useTranslation();
  const people = useRead('suggestPeople');
  return (
    <Section title={t('community.people.suggested')}>
      <Loaded query={people} showAge={false}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((person) => <PersonRow key={person.id} person={person} />)
          ) : (
            <Text tone="soft" style={{ marginHorizontal: 4 }}>
              {t('community.people.noneSuggested')}
            </Text>
          )
        }
      </Loaded>
    </Section>
  );
}
