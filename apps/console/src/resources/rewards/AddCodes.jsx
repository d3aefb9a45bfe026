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
  UploadInput,
} from '../../kit/index.js';
import { useCommand } from '../../kit/useCommand.js';

const SOURCES = { paste: 'Paste them', file: 'From a file' };

const toUpload = ({ from, pasted, file }) => ({
  file: from === 'file' ? file : new File([pasted ?? ''], 'codes.txt'),
});

function Review({ id, file, added, skipped, sample, onClose }) {
  const command = useCommand('importCodes', { id });
  const notify = useNotify();
  function finish(reply) {
    notify(`${counted(reply.added, 'code')} added`, { type: 'success' });
    onClose();
  }
  return (
    <Dialog open fullWidth maxWidth="xs" scroll="body">
      <DialogTitle variant="h3" component="h2" sx={{ pt: 3, pb: 1 }}>
        Are these the codes?
      </DialogTitle>
      <Stack gap={2} sx={{ px: 3, pb: 3 }}>
        <Facts
          of={{
            'First and last': sample.map((code) => <div key={code}>{code}</div>),
            New: count(added),
            'Repeated or already held': skipped > 0 && count(skipped),
          }}
        />
        {command.isError && <Alert severity="error">{describeError(command.error)}</Alert>}
        <Row sx={{ justifyContent: 'end' }}>
          <Button disabled={command.isPending} onClick={onClose}>
            Cancel
          </Button>
          <Button
            variant="contained"
            disabled={added === 0}
            loading={command.isPending}
            onClick={() => command.mutate({ file }, { onSuccess: finish })}
          >
            Add {counted(added, 'code')}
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
        label="Add codes"
        title={`Add codes to ${name}`}
        action="Review"
        defaults={{ from: 'paste' }}
        prepare={toUpload}
        button={SIDE_BUTTON}
        onDone={(reply, { file }) => setPreview({ ...reply, file })}
      >
        <ChoiceInput source="from" label="Your partner's codes" choices={SOURCES} />
        <FormDataConsumer>
          {({ formData }) =>
            formData.from === 'file' ? (
              <UploadInput
                label="Choose a CSV or text file"
                accept=".csv,.tsv,.txt,text/csv,text/plain"
                helperText="One code on each line, or a table with a column named Code or Kode."
              />
            ) : (
              <TextInput
                source="pasted"
                label="Codes"
                multiline
                minRows={5}
                maxRows={10}
                helperText="One on each line."
              />
            )
          }
        </FormDataConsumer>
      </Command>
      {preview && <Review id={id} {...preview} onClose={() => setPreview(null)} />}
    </>
  );
}
