import { messages } from '@bus-ticket-running/text';
import { inBoth, sideBySide, t } from '../../kit/index.js';

/** The two places where a BIB is checked, with the entry's fields that each reads. */
export const DESKS = {
  pack: {
    name: t('common.racePack'),
    passedAt: 'packCollectedAt',
    whyNot: 'whyNotPack',
    action: sideBySide('checking.handOver'),
    ready: inBoth('checking.packNotCollectedYet'),
    done: inBoth('checking.handedOver'),
    repeat: inBoth('checking.alreadyCollected'),
    undoKey: 'checking.undoPack',
  },
  start: {
    name: t('common.start'),
    passedAt: 'checkedInAt',
    whyNot: 'whyNotStart',
    action: sideBySide('common.checkIn'),
    ready: inBoth('checking.notCheckedInYet'),
    done: inBoth('checking.checkedIn'),
    repeat: inBoth('checking.alreadyCheckedIn'),
    undoKey: 'checking.undoStart',
  },
};

export const REFUSED = inBoth('checking.refused');

export const IN_DOUBT = {
  tone: 'info',
  headline: inBoth('checking.noAnswer'),
  reason: inBoth('checking.safeToRetry'),
};

const BIB_REASONS = {
  unknown_bib: inBoth('checking.unknownBib'),
  other_event: inBoth('checking.otherEvent'),
};

export const reasonFor = (code) =>
  BIB_REASONS[code] ?? {
    id: messages.id.refusals[code] ?? messages.id.refusals.server_error,
    en: messages.en.refusals[code] ?? messages.en.refusals.server_error,
  };

export const CANCELLED_BY = {
  runner: sideBySide('checking.theRunner'),
  organiser: sideBySide('checking.theOrganiser'),
  event_cancelled: sideBySide('checking.theOrganiser'),
};
