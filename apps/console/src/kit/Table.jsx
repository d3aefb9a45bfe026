import { Box, Button, Card, Stack, useMediaQuery } from '@mui/material';
import { DataTable } from 'react-admin';
import { usePages } from '../api/reads.js';
import { Facts, Panel, Row } from './layout.jsx';
import { Empty, Loaded } from './Loaded.jsx';
import { t } from './language.js';

export const usePhone = () => useMediaQuery((theme) => theme.breakpoints.down('sm'), { noSsr: true });

function Cards({ label, rows, columns: [first, ...others], actions }) {
  return (
    <Stack component="ul" aria-label={label} gap={1.25} sx={{ m: 0, p: 0, listStyle: 'none' }}>
      {rows.map((row) => (
        <Panel component="li" key={row.id} sx={{ pb: 1.5 }}>
          <Box sx={{ fontWeight: 600, mb: 0.5, overflowWrap: 'anywhere' }}>{first.render(row)}</Box>
          <Facts of={Object.fromEntries(others.map((column) => [column.label, column.render(row)]))} />
          {actions && <Row sx={{ justifyContent: 'end', '&:not(:empty)': { mt: 0.5 } }}>{actions(row)}</Row>}
        </Panel>
      ))}
    </Stack>
  );
}

/**
 * Rows (each with an `id`) as a table, or as cards on a phone.
 *
 * @param columns `{ label, render(row), numeric? }`; the first is a card's heading
 * @param actions renders a row's buttons
 * @param empty what to say when there are no rows, with the next step
 * @param fitsPhone keeps a table of two or three short columns a table on a phone
 */
export function Table({ label, rows, columns, actions, empty, fitsPhone }) {
  const isPhone = usePhone();
  if (rows.length === 0) return <Empty>{empty}</Empty>;
  if (isPhone && !fitsPhone) return <Cards {...{ label, rows, columns, actions }} />;
  return (
    <Card role="region" aria-label={label} tabIndex={0} sx={{ overflowX: 'auto' }}>
      <DataTable
        data={rows}
        total={rows.length}
        isPending={false}
        bulkActionButtons={false}
        rowClick={false}
        sx={{
          '& tbody tr:last-child td': { border: 0 },
          '& td': { overflowWrap: fitsPhone ? 'anywhere' : 'break-word', maxWidth: 360 },
          ...(isPhone && { '&& td, && th': { px: 1.25 } }),
        }}
      >
        {columns.map((column) => (
          <DataTable.Col
            key={column.label}
            label={column.label}
            align={column.numeric ? 'right' : 'left'}
            render={column.render}
          />
        ))}
        {actions && (
          <DataTable.Col
            label={t('kit.actions')}
            align="right"
            render={(row) => <Row sx={{ justifyContent: 'end', flexWrap: 'nowrap' }}>{actions(row)}</Row>}
          />
        )}
      </DataTable>
    </Card>
  );
}

/** Under a list from `usePages`, for as long as it has more. */
export const ShowMore = ({ pages }) =>
  pages.hasNextPage && (
    <Button
      onClick={() => pages.fetchNextPage()}
      loading={pages.isFetchingNextPage}
      sx={{ alignSelf: 'center' }}
    >
      {t('common.showMore')}
    </Button>
  );

/** A `Table` of one of the API's lists, a page at a time. `idOf` is for items that have no `id`. */
export function PagedTable({ endpoint, input, idOf, refetchInterval, ...table }) {
  const pages = usePages(endpoint, input, { refetchInterval });
  return (
    <Loaded query={pages}>
      {(rows) => (
        <>
          <Table rows={idOf ? rows.map((row) => ({ ...row, id: idOf(row) })) : rows} {...table} />
          <ShowMore pages={pages} />
        </>
      )}
    </Loaded>
  );
}
