import { Email, endpoints } from '@bus-ticket-running/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { Alert, Box, Button, Card, CssBaseline, Stack, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { Form, PasswordInput, TextInput, useLogin } from 'react-admin';
import { describeError } from '../kit/index.js';
import { DemoMark, Emblem } from './Brand.jsx';

const resolver = zodResolver(endpoints.signIn.body.extend({ identifier: Email }));

export function SignInPage() {
  const login = useLogin();
  const signIn = useMutation({ mutationFn: (credentials) => login(credentials) });
  return (
    <Stack
      component="main"
      alignItems="center"
      justifyContent="center"
      gap={3}
      sx={{ minHeight: '100dvh', p: 2.5 }}
    >
      <title>Sign in · Bus Ticket Running console</title>
      <CssBaseline enableColorScheme />
      <Emblem size={72} />
      <Box sx={{ textAlign: 'center' }}>
        <Typography variant="h1" sx={{ fontSize: '2.125rem', fontWeight: 800 }}>
          Operator console
        </Typography>
        <Typography component="div" color="textSecondary">
          Bus Ticket Running <DemoMark />
        </Typography>
      </Box>
      <Card sx={{ p: 2.5, width: '100%', maxWidth: 400 }}>
        <Form
          resolver={resolver}
          onSubmit={(values) => signIn.mutate(values)}
          noValidate
          disableInvalidFormNotification
        >
          <TextInput source="identifier" label="E-mail" type="email" autoComplete="username" autoFocus />
          <PasswordInput source="password" label="Password" autoComplete="current-password" />
          {signIn.isError && (
            <Alert severity="error" sx={{ mb: 2 }}>
              {describeError(signIn.error)}
            </Alert>
          )}
          <Button type="submit" variant="contained" size="large" fullWidth loading={signIn.isPending}>
            Sign in
          </Button>
        </Form>
      </Card>
      <Typography variant="body2" color="textSecondary" align="center">
        Forgot your password? An admin can set a new one.
      </Typography>
    </Stack>
  );
}
