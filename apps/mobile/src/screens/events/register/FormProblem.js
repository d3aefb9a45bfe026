import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Notice from '../../../components/states/Notice';
import Text from '../../../components/basics/Text';

/** Stands beside the button of a long form, whose wrong fields may have scrolled out of sight. */
export default function FormProblem({ form, problem }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  const wrong = Object.keys(form.getValues()).filter((name) => errors[name]);
  if (wrong.length === 0) return <Notice tone="bad" message={problem} />;
  return (
    <Text variant="caption" tone="bad" centered>
      {t(wrong.length === 1 ? 'events.register.check' : 'events.register.checkSeveral', {
        field: t(`events.details.${wrong[0]}`),
        others: wrong.length - 1,
      })}
    </Text>
  );
}
