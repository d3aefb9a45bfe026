import { SelectInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { useWholeList } from '../../api/reads.js';
import { ChoiceInput, Loaded, ROLE_NAMES, t } from '../../kit/index.js';

const JOBS = {
  admin: t('operators.adminHelp'),
  organiser: t('operators.organiserHelp'),
  staff: t('operators.staffHelp'),
  crew: t('operators.crewHelp'),
  gate: t('operators.gateHelp'),
  cashier: t('operators.cashierHelp'),
  finance: t('operators.financeHelp'),
};

function AttractionInput() {
  return (
    <Loaded query={useWholeList('listAllAttractions')}>
      {(attractions) => (
        <SelectInput
          source="attractionId"
          label={t('operators.attraction')}
          choices={attractions}
          translateChoice={false}
        />
      )}
    </Loaded>
  );
}

export function RoleInput() {
  const role = useWatch({ name: 'role' });
  return (
    <>
      <ChoiceInput source="role" label={t('operators.role')} choices={ROLE_NAMES} helperText={JOBS[role]} />
      {role === 'gate' && <AttractionInput />}
    </>
  );
}
