import { readShortCode } from '@bus-ticket-running/contract/client';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/buttons/Button';
import Sheet from '../../../components/overlays/Sheet';
import TextField from '../../../components/forms/TextField';

function resolver({ code: typed }) {
  const code = readShortCode(typed);
  return code
    ? { values: { code }, errors: {} }
    : { values: {}, errors: { code: { message: 'short_code' } } };
}

/** Takes the code printed under a validator. It opens with the last `code` tried, so a slip is quick to fix. */
export default function ShortCodeSheet({ code, onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ resolver, defaultValues: { code } });
  const submit = form.handleSubmit((values) => onSubmit(values.code));

  return (
    <Sheet title={t('boarding.code.open')} onClose={onClose}>
      <TextField
        control={form.control}
        name="code"
        label={t('boarding.code.label')}
        hint={t('boarding.code.hint')}
        placeholder="ABCD-1234"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        maxLength={16}
        enterKeyHint="go"
        onSubmitEditing={submit}
        style={styles.code}
      />
      <Button label={t('boarding.code.submit')} onPress={submit} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 24, fontWeight: '700', letterSpacing: 3, textAlign: 'center' },
});
