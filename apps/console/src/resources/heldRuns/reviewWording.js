import { t } from '../../kit/index.js';

export const REVIEWS = {
  held: { name: t('common.waiting'), tone: 'warn', empty: t('heldRuns.noneWaiting') },
  approved: { name: t('heldRuns.counted'), tone: 'good', empty: t('heldRuns.noneCounted') },
  rejected: { name: t('heldRuns.notCounted'), tone: 'bad', empty: t('heldRuns.noneRejected') },
};
