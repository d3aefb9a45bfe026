import { endpoints } from '@bus-ticket-running/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { Alert, Button } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { Form, TextInput } from 'react-admin';
import { useNavigate } from 'react-router-dom';
import { api } from '../../api/client.js';
import { describeError, Page, Panel, say } from '../../kit/index.js';

const resolver = zodResolver(endpoints.findRider.body);

export default function FindRiderPage() {
  const navigate = useNavigate();
  const search = useMutation({
    mutationFn: (values) => api.findRider(values),
    onSuccess: ({ user }) => navigate(user.id),
  });
  const submit = (values) =>
    search.mutateAsync(values).then(
      () => undefined,
      (error) => error.fields,
    );
  return (
    <Page
      title={say('Riders', 'Penumpang')}
      intro={say(
        'Riders cannot be browsed. Ask for the whole phone number or e-mail address that they sign in with.',
        'Tanyakan nomor HP atau email lengkap yang dipakai penumpang untuk masuk.',
      )}
    >
      <Panel sx={{ maxWidth: 520 }}>
        <Form resolver={resolver} onSubmit={submit} noValidate disableInvalidFormNotification>
          <TextInput
            source="identifier"
            label={say('Phone or e-mail', 'Nomor HP atau email')}
            helperText={say('0812…, 62812… and +62 812… all work.', 'Boleh 0812…, 62812…, atau +62 812….')}
            autoComplete="off"
            autoFocus
            slotProps={{ htmlInput: { inputMode: 'email', autoCapitalize: 'none' } }}
          />
          {search.isError && !search.error.fields && (
            <Alert severity="error" sx={{ mt: 1 }}>
              {search.error.code === 'not_found'
                ? say(
                    'No rider signs in with that. Check it with them.',
                    'Akun tidak ditemukan. Tanyakan lagi ke penumpangnya.',
                  )
                : describeError(search.error)}
            </Alert>
          )}
          <Button type="submit" variant="contained" fullWidth loading={search.isPending} sx={{ mt: 1.5 }}>
            {say('Find rider', 'Cari penumpang')}
          </Button>
        </Form>
      </Panel>
    </Page>
  );
}
