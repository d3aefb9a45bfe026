import { TextInput } from 'react-admin';
import { CoverInput, WholeNumberInput } from '../../kit/index.js';

export const REWARD_TYPE_NAMES = { merch: 'Merchandise', voucher: 'Voucher', experience: 'Experience' };

export const TermsInputs = ({ hasCodes }) => (
  <>
    <TextInput source="name" label="Name" autoFocus />
    <WholeNumberInput source="costPoints" label="Cost, in points" helperText="A bus ride earns 10." />
    <TextInput source="description" label="Description" multiline minRows={2} />
    {hasCodes && (
      <TextInput
        source="instructions"
        label="How to use the code"
        multiline
        helperText="Shown beside the code, after redeeming."
      />
    )}
    <CoverInput stacked />
  </>
);
