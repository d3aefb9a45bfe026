import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/states/EmptyState';
import PagedList from '../../../components/layout/PagedList';
import Screen from '../../../components/frame/Screen';
import { usePagedRead } from '../../../hooks/useRead';
import RefundRows from '../../../components/money/RefundRows';

export default function RefundsScreen() {
  const { t } = useTranslation();
  const list = usePagedRead('listRefunds');
  return (
    <Screen title={t('refunds.title')} scroll={false}>
      <PagedList
        list={list}
        renderItem={(refund) => <RefundRows refunds={[refund]} />}
        gap={8}
        empty={
          <EmptyState icon="arrow-undo-outline" title={t('refunds.empty')} message={t('refunds.emptyHelp')} />
        }
      />
    </Screen>
  );
}
