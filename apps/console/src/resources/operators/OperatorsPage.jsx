import { WIB } from '@bus-ticket-running/rules';
import { formatDate } from '@bus-ticket-running/text';
import { useState } from 'react';
import { PasswordInput, TextInput } from 'react-admin';
import { currentOperator } from '../../api/session.js';
import {
  ChoiceInput,
  Command,
  MAIN_BUTTON,
  Noted,
  Page,
  PagedTable,
  Pill,
  ROLE_NAMES,
} from '../../kit/index.js';
import { InvitationDialog } from './InvitationDialog.jsx';

function statusOf({ disabled, needsInvitation }) {
  if (disabled) return <Pill tone="bad">Disabled</Pill>;
  return needsInvitation ? <Pill tone="warn">Not set up</Pill> : <Pill tone="good">Active</Pill>;
}

const columns = [
  { label: 'Name', render: (operator) => <Noted note={operator.email}>{operator.displayName}</Noted> },
  {
    label: 'Role',
    render: ({ role, hasSecondFactor }) => (
      <Noted note={hasSecondFactor && 'With an authenticator'}>{ROLE_NAMES[role]}</Noted>
    ),
  },
  {
    label: 'Status',
    render: statusOf,
  },
  { label: 'Added', render: (operator) => formatDate(operator.createdAt, WIB, 'en') },
];

const RoleInput = () => (
  <ChoiceInput
    source="role"
    label="Role"
    choices={ROLE_NAMES}
    helperText="Staff check codes and run counters. Organisers run their own events. Admins do everything."
  />
);

function OperatorActions({ operator, onSaved }) {
  const { id, displayName, role, disabled, hasSecondFactor, needsInvitation } = operator;
  const isSelf = id === currentOperator()?.id;
  return (
    <>
      <Command
        endpoint="updateOperator"
        input={{ id }}
        label="Edit"
        title={`Edit ${displayName}`}
        action="Save"
        defaults={isSelf ? { displayName } : { displayName, role }}
        prepare={({ password, ...others }) => (password ? { ...others, password } : others)}
        done="Operator saved"
        onDone={onSaved}
      >
        <TextInput source="displayName" label="Name" />
        {!isSelf && <RoleInput />}
        <PasswordInput
          source="password"
          label="New password"
          autoComplete="new-password"
          helperText="Leave empty to keep the current one."
        />
      </Command>
      {!isSelf && hasSecondFactor && (
        <Command
          endpoint="updateOperator"
          input={{ id, resetSecondFactor: true }}
          label="Reset authenticator"
          title={`Reset the authenticator of ${displayName}?`}
          danger
          confirm={() =>
            'They are signed out, and you get an invitation link with which they set up a new one. Make sure that it is really they who asked.'
          }
          done="Authenticator reset"
          onDone={onSaved}
        />
      )}
      {!isSelf && needsInvitation && (
        <Command
          endpoint="updateOperator"
          input={{ id, resetSecondFactor: true }}
          basedOn={{ hasSecondFactor }}
          label="Invite again"
          title={`Make a new invitation for ${displayName}?`}
          confirm={() => 'Any earlier link stops working.'}
          onDone={onSaved}
        />
      )}
      {!isSelf && (
        <Command
          endpoint="updateOperator"
          input={{ id, disabled: !disabled }}
          label={disabled ? 'Enable' : 'Disable'}
          title={`${disabled ? 'Enable' : 'Disable'} ${displayName}?`}
          danger={!disabled}
          confirm={() =>
            disabled
              ? 'They can sign in again with their password.'
              : 'They are signed out and cannot sign in. What they did stays in the audit log.'
          }
          done={disabled ? 'Operator enabled' : 'Operator disabled'}
        />
      )}
    </>
  );
}

export default function OperatorsPage() {
  const [saved, setSaved] = useState(null);
  return (
    <Page
      title="Operators"
      intro="Everyone who can sign in to this console. Give each person their own account, so that the audit log names them."
      actions={
        <Command
          endpoint="createOperator"
          label="Add operator"
          defaults={{ role: 'staff' }}
          button={MAIN_BUTTON}
          done="Operator added"
          onDone={setSaved}
        >
          <TextInput source="displayName" label="Name" autoFocus />
          <TextInput source="email" label="E-mail" type="email" autoComplete="off" />
          <PasswordInput
            source="password"
            label="Password"
            autoComplete="new-password"
            helperText="8 characters or more."
          />
          <RoleInput />
        </Command>
      }
    >
      <PagedTable
        label="Operators"
        endpoint="listOperators"
        columns={columns}
        actions={(operator) => <OperatorActions operator={operator} onSaved={setSaved} />}
      />
      {saved?.invitation && <InvitationDialog operator={saved} onClose={() => setSaved(null)} />}
    </Page>
  );
}
