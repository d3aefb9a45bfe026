import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Icon from '../basics/Icon';
import IconButton from '../buttons/IconButton';
import Input from './Input';

const TYPING_PAUSE_MS = 200;

/** Calls `onSearch` (a stable function, such as a state setter) once typing pauses. */
export default function SearchBox({ label, onSearch }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useMemo(() => debounce(onSearch, TYPING_PAUSE_MS), [onSearch]);
  useEffect(() => search.cancel, [search]);

  const change = (typed) => {
    setText(typed);
    search(typed.trim());
  };

  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={text}
      onChangeText={change}
      maxLength={80}
      autoCorrect={false}
      enterKeyHint="search"
      before={<Icon name="search-outline" tone="soft" size={20} />}
      after={
        text ? (
          <IconButton icon="close" tone="soft" label={t('common.clear')} onPress={() => change('')} />
        ) : null
      }
    />
  );
}
