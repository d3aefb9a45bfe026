import { useTranslation } from 'react-i18next';
import TaskButton from '../../../components/buttons/TaskButton';
import { useFormat } from '../../../hooks/useFormat';
import { useMe } from '../../../hooks/useMe';
import { useRead } from '../../../hooks/useRead';
import { sharePdf } from '../../../services/files/documents';

/** Shares `page`, which is `bibPage` or `certificatePage`, as `<name>.pdf`. */
export default function PdfButton({ entry, page, name, orientation, ...button }) {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const displayName = entry.runnerName ?? me.displayName;
  const isDemo = useRead('getHealth').data?.mode === 'demo';
  const issuer = [t('common.appName'), isDemo && t('common.demo')].filter(Boolean).join(' · ');

  return (
    <TaskButton
      task={() => sharePdf({ html: page(entry, { t, format, displayName, issuer }), name, orientation })}
      failure={t('events.bib.pdfFailed')}
      {...button}
    />
  );
}
