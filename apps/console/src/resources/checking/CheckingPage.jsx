import { Backdrop, Button, CircularProgress, Stack, TextField, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { api } from '../../api/client.js';
import { inBoth, Page, Panel, Row, sideBySide, t } from '../../kit/index.js';
import { reasonFor } from './bibWording.js';
import { RIDE_VERDICTS } from './rideWording.js';
import { useThisBus, useThisGate } from './served.js';
import { verdictOfSubject } from './subjects.js';
import { ThisDesk } from './ThisDesk.jsx';
import { useScannerKeys } from './useScannerKeys.js';
import { Verdict, VERDICT_BUTTON } from './Verdict.jsx';
import { Viewfinder } from './Viewfinder.jsx';

const CHECK_TIMEOUT_MS = 6000;
// Time to move the camera off the code that was just answered.
const SAME_CODE_REST_MS = 2000;
// All that the server takes, and far longer than any code of ours.
const MAX_CODE_LENGTH = 2000;
const INTRO = inBoth('checking.intro');

function NoAnswer({ error, onRetry, onNext }) {
  return (
    <Verdict {...RIDE_VERDICTS.not_checked} reason={reasonFor(error.code)} onNext={onNext}>
      <Button {...VERDICT_BUTTON} onClick={onRetry}>
        {sideBySide('common.tryAgain')}
      </Button>
    </Verdict>
  );
}

/** For a handheld scanner, which types the code and presses Enter. */
function TypedCode({ onCode }) {
  const [text, setText] = useState('');
  function submit(event) {
    event.preventDefault();
    if (text.trim()) onCode(text);
    setText('');
  }
  return (
    <Stack component="form" direction="row" gap={1} onSubmit={submit}>
      <TextField
        label={sideBySide('common.code')}
        size="small"
        margin="none"
        autoComplete="off"
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
      <Button type="submit" sx={{ flexShrink: 0 }}>
        {sideBySide('checking.check')}
      </Button>
    </Stack>
  );
}

/** The bus or the gate that this phone serves, if any, with the way to leave it. */
function Served({ label, leaveLabel, state: [served, setServed] }) {
  return (
    served && (
      <Panel sx={{ py: 1 }}>
        <Row sx={{ flexWrap: 'nowrap' }}>
          <Typography variant="body2" sx={{ flex: 1, overflowWrap: 'anywhere' }}>
            {label}: <b>{served.name}</b>
          </Typography>
          <Button size="small" onClick={() => setServed(null)}>
            {leaveLabel}
          </Button>
        </Row>
      </Panel>
    )
  );
}

export default function CheckingPage() {
  const [result, setResult] = useState(null);
  const bus = useThisBus();
  const gate = useThisGate();
  const resting = useRef({ qr: null, until: 0 });
  const check = useMutation({
    mutationFn: (qr) => api.checkCode({ qr: qr.slice(0, MAX_CODE_LENGTH) }, { timeoutMs: CHECK_TIMEOUT_MS }),
    onSuccess: (answer) => setResult(answer),
  });
  const qr = check.variables;

  function see(text) {
    if (text !== resting.current.qr || performance.now() > resting.current.until) check.mutate(text);
  }
  function next() {
    resting.current = { qr, until: performance.now() + SAME_CODE_REST_MS };
    setResult(null);
    check.reset();
  }

  useScannerKeys(!check.isIdle, (code) => {
    setResult(null);
    check.mutate(code);
  });

  const SubjectVerdict = result && verdictOfSubject[result.subject];
  return (
    <Page
      title={t('checking.checkCodes')}
      intro={
        <>
          <span lang="id">{INTRO.id}</span> {INTRO.en}
        </>
      }
    >
      <Stack gap={2} sx={{ maxWidth: 560 }}>
        <Viewfinder isPaused={!check.isIdle} onCode={see} />
        <Served label={t('checking.bus')} leaveLabel={sideBySide('checking.change')} state={bus} />
        <ThisDesk />
        <Served label={sideBySide('checking.gate')} leaveLabel={sideBySide('checking.leave')} state={gate} />
        <TypedCode onCode={check.mutate} />
      </Stack>
      <Backdrop open={check.isPending} unmountOnExit sx={{ zIndex: 'drawer' }}>
        <CircularProgress aria-label={t('checking.checking')} size={64} />
      </Backdrop>
      {check.isError && <NoAnswer error={check.error} onRetry={() => check.mutate(qr)} onNext={next} />}
      {result && <SubjectVerdict qr={qr} result={result} onResult={setResult} onNext={next} />}
    </Page>
  );
}
