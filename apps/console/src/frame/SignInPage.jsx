import { Email, endpoints } from '@bus-ticket-running/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { Alert, Box, Button, Card, CssBaseline, Stack, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Form, PasswordInput, TextInput, useLogin } from 'react-admin';
import { useSearchParams } from 'react-router-dom';
import { describeError, t } from '../kit/index.js';
import { DemoMark, Emblem } from './Brand.jsx';
import { LanguageButton } from './LanguageButton.jsx';
import { SecondFactorStep } from './SecondFactorStep.jsx';

const resolver = zodResolver(endpoints.signIn.body.extend({ identifier: Email }));

const ASKS_FOR_CODE = ['second_factor_needed', 'second_factor_setup_needed'];

function PasswordStep({ isPending, onSubmit, children }) {
  return (
    <Form resolver={resolver} onSubmit={onSubmit} noValidate disableInvalidFormNotification>
      <TextInput
        source="identifier"
        label={t('common.email')}
        type="email"
        autoComplete="username"
        autoFocus
      />
      <PasswordInput source="password" label={t('common.password')} autoComplete="current-password" />
      {children}
      <Button type="submit" variant="contained" size="large" fullWidth loading={isPending}>
        {t('frame.signIn')}
      </Button>
    </Form>
  );
}

export function SignInPage() {
  const login = useLogin();
  const [params] = useSearchParams();
  const invitation = params.get('invitation') ?? undefined;
  // `{credentials, setUp?}`, once the password was right and the server wants a code too.
  const [asked, setAsked] = useState(null);
  const signIn = useMutation({
    mutationFn: (credentials) =>
      login({ ...credentials, invitation }).catch((error) => {
        if (!ASKS_FOR_CODE.includes(error.code)) throw error;
        setAsked({ credentials, setUp: error.details });
      }),
  });
  function startAgain() {
    signIn.reset();
    setAsked(null);
  }
  const Step = asked ? SecondFactorStep : PasswordStep;

  return (
    <Stack
      component="main"
      alignItems="center"
      justifyContent="center"
      gap={3}
      sx={{ minHeight: '100dvh', p: 2.5 }}
    >
      <title>{t('frame.signInTitle')}</title>
      <CssBaseline enableColorScheme />
      <Emblem size={72} />
      <Box sx={{ textAlign: 'center' }}>
        <Typography variant="h1" sx={{ fontSize: '2.125rem', fontWeight: 800 }}>
          {t('frame.operatorConsole')}
        </Typography>
        <Typography component="div" color="textSecondary">
          Bus Ticket Running <DemoMark />
        </Typography>
      </Box>
      <Card sx={{ p: 2.5, width: '100%', maxWidth: 400 }}>
        <Step
          setUp={asked?.setUp}
          isPending={signIn.isPending}
          onSubmit={(values) => signIn.mutate({ ...asked?.credentials, ...values })}
          onBack={startAgain}
        >
          {signIn.isError && (
            <Alert severity="error" sx={{ mb: 2 }}>
              {describeError(signIn.error)}
            </Alert>
          )}
        </Step>
      </Card>
      <Typography variant="body2" color="textSecondary" align="center">
        {asked ? t('frame.lostAuthenticator') : t('frame.forgotPassword')}
      </Typography>
      <LanguageButton />
    </Stack>
  );
}
