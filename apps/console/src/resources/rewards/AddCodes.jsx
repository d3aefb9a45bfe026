import { Alert, Button, Dialog, DialogTitle, Stack } from '@mui/material';
import { useState } from 'react';
import { FormDataConsumer, TextInput, useNotify } from 'react-admin';
import {
  ChoiceInput,
  Command,
  count,
  counted,
  describeError,
  Facts,
  Row,
  SIDE_BUTTON,
  t,
  UploadInput,
} from '../../kit/index.js';
import { useCommand } from '../../kit/useCommand.js';

const SOURCES = { paste: t('rewards.pasteThem'), file: t('rewards.fromAFile') };

const toUpload = ({ from, pasted, file }) => ({
  file: from === 'file' ? file : new File([pasted ?? ''], 'codes.txt'),
});

function Review({ id, file, added, skipped, sample, onClose }) {
  const command = useCommand('importCodes', { id });
  const notify = useNotify();
  function finish(reply) {
    notify(t('rewards.codesAdded', { codes: counted(reply.added, 'code') }), { type: 'success' });
    onClose();
  }
  return (
    <Dialog open fullWidth maxWidth="xs" scroll="body">
      <DialogTitle variant="h3" component="h2" sx={{ pt: 3, pb: 1 }}>
        {t('rewards.areTheseTheCodes')}
      </DialogTitle>
      <Stack gap={2} sx={{ px: 3, pb: 3 }}>
        <Facts
          of={{
            [t('rewards.firstAndLast')]: sample.map((code) => <div key={code}>{code}</div>),
            [t('common.new')]: count(added),
            [t('rewards.repeatedOrAlreadyHeld')]: skipped > 0 && count(skipped),
          }}
        />
        {command.isError && <Alert severity="error">{describeError(command.error)}</Alert>}
        <Row sx={{ justifyContent: 'end' }}>
          <Button disabled={command.isPending} onClick={onClose}>
            {t('common.cancel')}
          </Button>
          <Button
            variant="contained"
            disabled={added === 0}
            loading={command.isPending}
            onClick={() => command.mutate({ file }, { onSuccess: finish })}
          >
            {t('rewards.addCounted', { codes: counted(added, 'code') })}
          </Button>
        </Row>
      </Stack>
    </Dialog>
  );
}

/** Shows how the codes were read before any is put in stock. */
export function AddCodes({ reward: { id, name } }) {
  const [preview, setPreview] = useState(null);
  return (
    <>
      <Command
        endpoint="importCodes"
        input={{ id, preview: true }}
        label={t('rewards.addCodes')}
        title={t('rewards.addCodesToName', { name })}
        action={t('common.review')}
        defaults={{ from: 'paste' }}
        prepare={toUpload}
        button={SIDE_BUTTON}
        onDone={(reply, { file }) => setPreview({ ...reply, file })}
      >
        <ChoiceInput source="from" label={t('rewards.yourPartnersCodes')} choices={SOURCES} />
        <FormDataConsumer>
          {({ formData }) =>
            formData.from === 'file' ? (
              <UploadInput
                label={t('rewards.chooseFile')}
                accept=".csv,.tsv,.txt,text/csv,text/plain"
                helperText={t('rewards.fileHelp')}
              />
            ) : (
              <TextInput
                source="pasted"
                label={t('common.codes')}
                multiline
                minRows={5}
                maxRows={10}
                helperText={t('rewards.oneOnEachLine')}
              />
            )
          }
        </FormDataConsumer>
      </Command>
      {preview && <Review id={id} {...preview} onClose={() => setPreview(null)} />}
    </>
  );
}
