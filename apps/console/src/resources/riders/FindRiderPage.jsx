import { endpoints } from '@bus-ticket-running/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { Alert, Button } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { Form, TextInput } from 'react-admin';
import { useNavigate } from 'react-router-dom';
import { api } from '../../api/client.js';
import { describeError, Page, Panel, t } from '../../kit/index.js';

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
    <Page title={t('riders.riders')} intro={t('riders.intro')}>
      <Panel sx={{ maxWidth: 520 }}>
        <Form resolver={resolver} onSubmit={submit} noValidate disableInvalidFormNotification>
          <TextInput
            source="identifier"
            label={t('riders.phoneOrEmail')}
            helperText={t('riders.phoneHelp')}
            autoComplete="off"
            autoFocus
            slotProps={{ htmlInput: { inputMode: 'email', autoCapitalize: 'none' } }}
          />
          {search.isError && !search.error.fields && (
            <Alert severity="error" sx={{ mt: 1 }}>
              {search.error.code === 'not_found' ? t('riders.noMatch') : describeError(search.error)}
            </Alert>
          )}
          <Button type="submit" variant="contained" fullWidth loading={search.isPending} sx={{ mt: 1.5 }}>
            {t('riders.findRider')}
          </Button>
        </Form>
      </Panel>
    </Page>
  );
}
