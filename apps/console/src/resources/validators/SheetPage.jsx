import PrintIcon from '@mui/icons-material/PrintOutlined';
import { Box, Button, GlobalStyles } from '@mui/material';
import { QRCode } from 'react-qr-code';
import { useWholeList } from '../../api/reads.js';
import { counted, Empty, inBoth, Loaded, Page, t, useNetworkFilters } from '../../kit/index.js';

const SCAN_TO_BOARD = inBoth('validators.scanToBoard');

const printStyles = (
  <GlobalStyles
    styles={{
      '@page': { size: 'A4', margin: '10mm' },
      '@media print': { html: { colorScheme: 'light !important' }, body: { background: 'white !important' } },
    }}
  />
);

const sheetStyle = {
  display: 'grid',
  gap: 2,
  gridTemplateColumns: 'repeat(auto-fill, minmax(min(280px, 100%), 1fr))',
  '@media print': { gap: 0, gridTemplateColumns: '1fr 1fr', gridAutoRows: '135mm' },
};

const signStyle = {
  display: 'flex',
  flexDirection: 'column',
  alignItems: 'center',
  justifyContent: 'space-between',
  minWidth: 0,
  p: 2.5,
  borderRadius: 5,
  bgcolor: 'white',
  color: 'black',
  textAlign: 'center',
  overflowWrap: 'anywhere',
  breakInside: 'avoid',
  '@media print': { borderRadius: 0, border: '1px dashed #999' },
};

/** The fare is left off, so that a fare change needs no reprint. */
function Sign({ validator, networkName }) {
  return (
    <Box
      component="article"
      aria-label={t('validators.validatorShortcode', { shortCode: validator.shortCode })}
      sx={signStyle}
    >
      <Box sx={{ maxWidth: '100%' }}>
        <Box sx={{ fontSize: 12, fontWeight: 700, letterSpacing: 1.5, textTransform: 'uppercase' }}>
          {networkName}
        </Box>
        <Box sx={{ fontSize: validator.routeCode.length > 10 ? 22 : 40, fontWeight: 800, lineHeight: 1.15 }}>
          {validator.routeCode}
        </Box>
        <Box sx={{ fontSize: 13, lineHeight: 1.3, maxHeight: '2.6em', overflow: 'hidden' }}>
          {validator.routeName}
        </Box>
      </Box>
      <Box sx={{ width: '80%', maxWidth: '60mm', my: 3 }}>
        <QRCode
          value={validator.qr}
          level="M"
          title={t('validators.qrCode')}
          style={{ display: 'block', width: '100%', height: 'auto' }}
        />
      </Box>
      <div>
        <Box
          sx={{ fontFamily: 'monospace', fontSize: 26, fontWeight: 700, letterSpacing: 2, lineHeight: 1.2 }}
        >
          {validator.shortCode}
        </Box>
        <Box sx={{ fontSize: 14, fontWeight: 700 }}>
          <span lang="id">{SCAN_TO_BOARD.id}</span> · {SCAN_TO_BOARD.en}
        </Box>
        <Box sx={{ fontSize: 12 }}>{validator.label}</Box>
      </div>
    </Box>
  );
}

export default function SheetPage() {
  const [{ networkCode, routeCode, shortCode }] = useNetworkFilters({
    routeCode: undefined,
    shortCode: undefined,
  });
  const query = useWholeList('listValidators', { networkCode, routeCode });
  const networks = useWholeList('listNetworks');
  const networkName = networks.data?.find((network) => network.code === networkCode).name;
  const validators = query.data?.filter((validator) => !shortCode || validator.shortCode === shortCode) ?? [];
  return (
    <Page
      title={t('validators.validatorSheets')}
      intro={
        query.data
          ? t('validators.countedSheetIntro', { signs: counted(validators.length, 'sign') })
          : t('validators.sheetIntro')
      }
      back={{ to: `/validators?networkCode=${networkCode}`, label: t('common.validators') }}
      actions={
        <Button
          variant="contained"
          startIcon={<PrintIcon />}
          disabled={validators.length === 0}
          onClick={() => window.print()}
        >
          {t('validators.print')}
        </Button>
      }
    >
      {printStyles}
      <Loaded query={query}>
        {() =>
          validators.length === 0 ? (
            <Empty>{t('validators.nothingToPrint')}</Empty>
          ) : (
            <Box sx={sheetStyle}>
              {validators.map((validator) => (
                <Sign key={validator.id} validator={validator} networkName={networkName} />
              ))}
            </Box>
          )
        }
      </Loaded>
    </Page>
  );
}
