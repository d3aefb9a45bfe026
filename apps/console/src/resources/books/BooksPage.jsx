import { Alert, AlertTitle, Box, Button } from '@mui/material';
import { useRead } from '../../api/reads.js';
import { counted, Loaded, Page, Pill, t, Table } from '../../kit/index.js';

const columns = [
  { label: t('books.check'), render: (check) => check.id },
  {
    label: t('common.result'),
    render: (check) =>
      check.failing.length === 0 ? (
        <Pill tone="good">{t('books.holds')}</Pill>
      ) : (
        <Pill tone="bad">{t('books.broken')}</Pill>
      ),
  },
];
const failingColumn = {
  label: t('books.atFault'),
  render: ({ failing }) =>
    failing.length > 0 &&
    failing.map((id) => (
      <Box key={id} component="code" sx={{ display: 'block', overflowWrap: 'anywhere' }}>
        {id}
      </Box>
    )),
};

function Findings({ books: { balanced, checks, problems } }) {
  const rows = checks
    .map((id) => ({
      id,
      failing: problems.filter((problem) => problem.check === id).map((problem) => problem.id),
    }))
    .sort((one, other) => other.failing.length - one.failing.length);
  return (
    <>
      <Alert severity={balanced ? 'success' : 'error'}>
        <AlertTitle>{balanced ? t('books.theBooksBalance') : t('books.unbalanced')}</AlertTitle>
        {balanced
          ? t('books.allChecksHold', { checks: counted(checks.length, 'check') })
          : t('books.unbalancedHelp')}
      </Alert>
      <Table
        label={t('books.checks')}
        rows={rows}
        columns={balanced ? columns : [...columns, failingColumn]}
      />
    </>
  );
}

export default function BooksPage() {
  // The check reads every ledger row, so it runs only when asked for, and an old result is never shown.
  const query = useRead(
    'checkBooks',
    {},
    { refetchOnWindowFocus: false, refetchOnReconnect: false, gcTime: 0 },
  );
  return (
    <Page
      title={t('books.booksCheck')}
      intro={t('books.intro')}
      actions={
        <Button variant="contained" loading={query.isFetching} onClick={() => query.refetch()}>
          {t('books.checkAgain')}
        </Button>
      }
    >
      <Loaded query={query}>{(books) => <Findings books={books} />}</Loaded>
    </Page>
  );
}
