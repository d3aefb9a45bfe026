import { endpoints } from '@bus-ticket-running/contract';
import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import { Button } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useNotify } from 'react-admin';
import { api } from '../api/client.js';
import { t } from './language.js';
import { describeError } from './wording.js';

// Reading a reply as text drops the mark by which a spreadsheet knows UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';

/** Saves a CSV endpoint's reply: `useDownload(endpoint).mutate({ input, fileName })`. */
export function useDownload(endpoint) {
  const notify = useNotify();
  return useMutation({
    async mutationFn({ input, fileName }) {
      const file = new Blob([BYTE_ORDER_MARK, await api[endpoint](input)], {
        type: endpoints[endpoint].download,
      });
      const href = URL.createObjectURL(file);
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      URL.revokeObjectURL(href);
    },
    onError: (error) => notify(describeError(error), { type: 'error' }),
  });
}

/** A report's main button. */
export function DownloadCsv({ endpoint, input, fileName, disabled }) {
  const download = useDownload(endpoint);
  return (
    <Button
      variant="contained"
      startIcon={<DownloadIcon />}
      disabled={disabled}
      loading={download.isPending}
      onClick={() => download.mutate({ input, fileName })}
    >
      {t('kit.downloadCsv')}
    </Button>
  );
}
