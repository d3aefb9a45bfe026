import { Alert, Button, Skeleton, Stack, Typography } from '@mui/material';
import { Panel } from './layout.jsx';
import { describeError } from './wording.js';
import { t } from './language.js';

export function Placeholder() {
  return (
    <Panel role="progressbar" aria-label={t('kit.loading')}>
      {['40%', '90%', '75%'].map((width) => (
        <Skeleton key={width} width={width} height={36} />
      ))}
    </Panel>
  );
}

export function Empty({ children }) {
  return (
    <Panel>
      <Typography color="textSecondary" align="center" sx={{ py: 3 }}>
        {children}
      </Typography>
    </Panel>
  );
}

/** A read's three states: `<Loaded query={query}>{(data) => …}</Loaded>`. What was loaded stays on a failure. */
export function Loaded({ query, children }) {
  if (query.isPending) return <Placeholder />;
  const retry = () => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());
  return (
    <Stack gap={2.5} sx={{ minWidth: 0 }}>
      {query.isError && (
        <Alert
          severity="error"
          action={
            <Button size="small" onClick={retry} loading={query.isFetching}>
              {t('common.retry')}
            </Button>
          }
        >
          {describeError(query.error)}
        </Alert>
      )}
      {query.data !== undefined && children(query.data)}
    </Stack>
  );
}
