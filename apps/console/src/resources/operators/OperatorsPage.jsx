import { WIB } from '@bus-ticket-running/rules';
import { formatDate } from '@bus-ticket-running/text';
import { useState } from 'react';
import { PasswordInput, TextInput } from 'react-admin';
import { currentOperator } from '../../api/session.js';
import {
  Command,
  language,
  MAIN_BUTTON,
  Noted,
  Page,
  PagedTable,
  Pill,
  ROLE_NAMES,
  t,
} from '../../kit/index.js';
import { InvitationDialog } from './InvitationDialog.jsx';
import { RoleInput } from './RoleInput.jsx';

function statusOf({ disabled, needsInvitation }) {
  if (disabled) return <Pill tone="bad">{t('operators.disabled')}</Pill>;
  return needsInvitation ? (
    <Pill tone="warn">{t('operators.notSetUp')}</Pill>
  ) : (
    <Pill tone="good">{t('operators.active')}</Pill>
  );
}

function roleNote({ role, attractionName, hasSecondFactor }) {
  if (role === 'gate') return attractionName ?? t('operators.noAttraction');
  return hasSecondFactor && t('operators.withAnAuthenticator');
}

const columns = [
  {
    label: t('common.name'),
    render: (operator) => <Noted note={operator.email}>{operator.displayName}</Noted>,
  },
  {
    label: t('operators.role'),
    render: (operator) => <Noted note={roleNote(operator)}>{ROLE_NAMES[operator.role]}</Noted>,
  },
  {
    label: t('common.status'),
    render: statusOf,
  },
  { label: t('operators.added'), render: (operator) => formatDate(operator.createdAt, WIB, language) },
];

function OperatorActions({ operator, onSaved }) {
  const { id, displayName, role, attractionId, disabled, hasSecondFactor, needsInvitation } = operator;
  const isSelf = id === currentOperator()?.id;
  return (
    <>
      <Command
        endpoint="updateOperator"
        input={{ id }}
        label={t('common.edit')}
        title={t('common.editName', { name: displayName })}
        action={t('common.save')}
        defaults={isSelf ? { displayName } : { displayName, role, attractionId }}
        prepare={({ password, ...others }) => (password ? { ...others, password } : others)}
        done={t('operators.operatorSaved')}
        onDone={onSaved}
      >
        <TextInput source="displayName" label={t('common.name')} />
        {!isSelf && <RoleInput />}
        <PasswordInput
          source="password"
          label={t('common.newPassword')}
          autoComplete="new-password"
          helperText={t('operators.newPasswordHelp')}
        />
      </Command>
      {!isSelf && hasSecondFactor && (
        <Command
          endpoint="updateOperator"
          input={{ id, resetSecondFactor: true }}
          label={t('common.resetAuthenticator')}
          title={t('operators.resetTitle', { name: displayName })}
          danger
          confirm={() => t('operators.resetConfirm')}
          done={t('operators.authenticatorReset')}
          onDone={onSaved}
        />
      )}
      {!isSelf && needsInvitation && (
        <Command
          endpoint="updateOperator"
          input={{ id, resetSecondFactor: true }}
          basedOn={{ hasSecondFactor }}
          label={t('operators.inviteAgain')}
          title={t('operators.inviteTitle', { name: displayName })}
          confirm={() => t('operators.inviteConfirm')}
          onDone={onSaved}
        />
      )}
      {!isSelf && (
        <Command
          endpoint="updateOperator"
          input={{ id, disabled: !disabled }}
          label={disabled ? t('operators.enable') : t('operators.disable')}
          title={`${disabled ? t('operators.enable') : t('operators.disable')} ${displayName}?`}
          danger={!disabled}
          confirm={() => (disabled ? t('operators.enableConfirm') : t('operators.disableConfirm'))}
          done={disabled ? t('operators.operatorEnabled') : t('operators.operatorDisabled')}
        />
      )}
    </>
  );
}

export default function OperatorsPage() {
  const [saved, setSaved] = useState(null);
  return (
    <Page
      title={t('operators.operators')}
      intro={t('operators.intro')}
      actions={
        <Command
          endpoint="createOperator"
          label={t('operators.addOperator')}
          defaults={{ role: 'crew' }}
          button={MAIN_BUTTON}
          done={t('operators.operatorAdded')}
          onDone={setSaved}
        >
          <TextInput source="displayName" label={t('common.name')} autoFocus />
          <TextInput source="email" label={t('common.email')} type="email" autoComplete="off" />
          <PasswordInput
            source="password"
            label={t('common.password')}
            autoComplete="new-password"
            helperText={t('operators.passwordHelp')}
          />
          <RoleInput />
        </Command>
      }
    >
      <PagedTable
        label={t('operators.operators')}
        endpoint="listOperators"
        columns={columns}
        actions={(operator) => <OperatorActions operator={operator} onSaved={setSaved} />}
      />
      {saved?.invitation && <InvitationDialog operator={saved} onClose={() => setSaved(null)} />}
    </Page>
  );
}
