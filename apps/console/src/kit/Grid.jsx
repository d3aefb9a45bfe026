import { Box, Card, Table, TableBody, TableCell, TableHead, TableRow } from '@mui/material';
import { colors } from './colors.js';

const pinned = { '&&&': { position: 'sticky', left: 0, bgcolor: colors.card } };
// A long name wraps, or on a phone it would cover the figures that scroll under it.
const rowHeading = { width: 'max-content', maxWidth: '32vw', overflowWrap: 'anywhere' };

/**
 * Figures with a heading on both sides. It scrolls sideways under its first column.
 *
 * @param rows `{ id, heading, cells: [{ text, sx? }], strong? }`
 */
export function Grid({ label, corner, headings, rows, cellSx }) {
  return (
    <Card
      role="region"
      aria-label={label}
      tabIndex={0}
      sx={{ overflowX: 'auto', backgroundImage: 'none', bgcolor: colors.card }}
    >
      <Table size="small" sx={{ '& tbody tr:last-child > *': { border: 0 } }}>
        <TableHead>
          <TableRow>
            <TableCell sx={pinned}>{corner}</TableCell>
            {headings.map((heading) => (
              <TableCell key={heading} align="right" sx={cellSx}>
                {heading}
              </TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {rows.map(({ id, heading, cells, strong }) => (
            <TableRow
              key={id}
              sx={strong ? { '& > th, & > td': { fontWeight: 700, color: colors.accentBright } } : null}
            >
              <TableCell component="th" scope="row" sx={pinned}>
                <Box sx={rowHeading}>{heading}</Box>
              </TableCell>
              {cells.map(({ text, sx }, column) => (
                <TableCell
                  key={headings[column]}
                  align="right"
                  sx={{ whiteSpace: 'nowrap', ...cellSx, ...sx }}
                >
                  {text}
                </TableCell>
              ))}
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </Card>
  );
}
