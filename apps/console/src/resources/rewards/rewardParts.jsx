import { TextInput } from 'react-admin';
import { CoverInput, t, WholeNumberInput } from '../../kit/index.js';

export const REWARD_TYPE_NAMES = {
  merch: t('rewards.merchandise'),
  voucher: t('rewards.voucher'),
  experience: t('rewards.experience'),
};

export const TermsInputs = ({ hasCodes }) => (
  <>
    <TextInput source="name" label={t('common.name')} autoFocus />
    <WholeNumberInput
      source="costPoints"
      label={t('rewards.costInPoints')}
      helperText={t('rewards.costHelp')}
    />
    <TextInput source="description" label={t('common.description')} multiline minRows={2} />
    {hasCodes && (
      <TextInput
        source="instructions"
        label={t('rewards.instructions')}
        multiline
        helperText={t('rewards.instructionsHelp')}
      />
    )}
    <CoverInput stacked />
  </>
);
