import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import EmptyState from '../../../components/states/EmptyState';
import PagedList from '../../../components/layout/PagedList';
import Screen from '../../../components/frame/Screen';
import SearchBox from '../../../components/forms/SearchBox';
import { usePagedRead } from '../../../hooks/useRead';
import { gutters } from '../../../styles/metrics';
import PersonRow from './PersonRow';
import SuggestedPeople from './SuggestedPeople';

function Matches({ name }) {
  const { t } = useTranslation();
  // A search is not worth keeping on the phone.
  const list = usePagedRead('searchPeople', { name }, { gcTime: 0 });
  return (
    <PagedList
      list={list}
      renderItem={(person) => <PersonRow person={person} />}
      empty={
        <EmptyState
          icon="search-outline"
          title={t('community.people.noMatch')}
          message={t('community.people.noMatchHelp')}
        />
      }
    />
  );
}

export default function FindPeopleScreen() {
  const { t } = useTranslation();
  const [name, setName] = useState('');
  return (
    <Screen title={t('community.people.find')} scroll={false}>
      <View style={[styles.gutter, styles.search]}>
        <SearchBox label={t('community.people.search')} onSearch={setName} />
      </View>
      {name ? (
        <Matches name={name} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.gutter, styles.body]}>
          <SuggestedPeople />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: gutters.list },
  search: { paddingTop: 8 },
  body: { paddingTop: 12, paddingBottom: 24 },
});
