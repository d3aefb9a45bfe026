import { Alert, AlertTitle, Box, Button } from '@mui/material';
import { useRead } from '../../api/reads.js';
import { counted, Loaded, Page, Pill, Table } from '../../kit/index.js';

const columns = [
  { label: 'Check', render: (check) => check.id },
  {
    label: 'Result',
    render: (check) =>
      check.failing.length === 0 ? <Pill tone="good">Holds</Pill> : <Pill tone="bad">Broken</Pill>,
  },
];
const failingColumn = {
  label: 'Records at fault (the first 20)',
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
        <AlertTitle>{balanced ? 'The books balance' : 'The books do not balance'}</AlertTitle>
        {balanced
          ? `All ${counted(checks.length, 'check')} hold.`
          : 'An adjustment will not mend this. Give the records below to whoever runs the server.'}
      </Alert>
      <Table label="Checks" rows={rows} columns={balanced ? columns : [...columns, failingColumn]} />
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
      title="Books check"
      intro="Adds up every ledger, payment, ticket and quota again, as they stand now."
      actions={
        <Button variant="contained" loading={query.isFetching} onClick={() => query.refetch()}>
          Check again
        </Button>
      }
    >
      <Loaded query={query}>{(books) => <Findings books={books} />}</Loaded>
    </Page>
  );
}
