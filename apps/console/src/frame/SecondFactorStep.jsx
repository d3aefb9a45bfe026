import { SignInCode } from '@bus-ticket-running/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { Box, Button, Stack, Typography } from '@mui/material';
import { Form, TextInput } from 'react-admin';
import { QRCode } from 'react-qr-code';
import { z } from 'zod';
import { t } from '../kit/index.js';

const resolver = zodResolver(z.object({ totp: SignInCode }));

function SetUp({ uri, secret }) {
  return (
    <>
      <Typography color="textSecondary">{t('frame.secondStepHelp')}</Typography>
      <Box sx={{ alignSelf: 'center', p: 2, lineHeight: 0, borderRadius: 3, bgcolor: 'common.white' }}>
        <QRCode value={uri} size={184} role="img" aria-label={t('frame.authenticatorQr')} />
      </Box>
      <Box sx={{ textAlign: 'center' }}>
        <Typography variant="caption" color="textSecondary" component="p">
          {t('frame.typeKey')}
        </Typography>
        <Typography component="code" sx={{ fontFamily: 'monospace', userSelect: 'all' }}>
          {secret.replace(/.{4}(?=.)/g, '$& ')}
        </Typography>
      </Box>
    </>
  );
}

/** Asks an admin for their authenticator's code. With `setUp`, it first shows the key to put into one. */
export function SecondFactorStep({ setUp, isPending, onSubmit, onBack, children }) {
  return (
    <Form resolver={resolver} onSubmit={onSubmit} noValidate disableInvalidFormNotification>
      <Stack gap={2} sx={{ mb: 1 }}>
        <Typography variant="h3" component="h2">
          {setUp ? t('frame.setUpYourAuthenticator') : t('frame.enterYourCode')}
        </Typography>
        {setUp ? (
          <SetUp uri={setUp.uri} secret={setUp.key} />
        ) : (
          <Typography color="textSecondary">{t('frame.openAuthenticator')}</Typography>
        )}
      </Stack>
      <TextInput
        source="totp"
        label={t('frame.sixDigitCode')}
        autoComplete="one-time-code"
        autoFocus={!setUp}
        slotProps={{ htmlInput: { inputMode: 'numeric' } }}
      />
      {children}
      <Button type="submit" variant="contained" size="large" fullWidth loading={isPending}>
        {t('frame.signIn')}
      </Button>
      <Button fullWidth disabled={isPending} onClick={onBack} sx={{ mt: 1 }}>
        {t('common.back')}
      </Button>
    </Form>
  );
}
