import { messages } from '@bus-ticket-running/text';

/** The two places where a BIB is checked, with the entry's fields that each reads. */
export const DESKS = {
  pack: {
    name: 'Race pack',
    passedAt: 'packCollectedAt',
    whyNot: 'whyNotPack',
    action: 'Serahkan · Hand over',
    ready: { id: 'Belum diambil', en: 'Pack not collected yet' },
    done: { id: 'Diserahkan', en: 'Handed over' },
    repeat: { id: 'Sudah diambil', en: 'Already collected' },
  },
  start: {
    name: 'Start',
    passedAt: 'checkedInAt',
    whyNot: 'whyNotStart',
    action: 'Catat hadir · Check in',
    ready: { id: 'Belum hadir', en: 'Not checked in yet' },
    done: { id: 'Silakan masuk', en: 'Checked in' },
    repeat: { id: 'Sudah masuk', en: 'Already checked in' },
  },
};

export const REFUSED = { id: 'Ditolak', en: 'Refused' };

export const IN_DOUBT = {
  tone: 'info',
  headline: { id: 'Belum pasti', en: 'No answer' },
  reason: { id: 'Coba lagi; tidak akan tercatat dua kali.', en: 'Try again; it cannot be recorded twice.' },
};

const BIB_REASONS = {
  unknown_bib: { id: 'BIB ini tidak dikenal.', en: 'This BIB is not known.' },
  other_event: { id: 'BIB ini untuk event lain.', en: 'This BIB is for another event.' },
};

export const reasonFor = (code) =>
  BIB_REASONS[code] ?? {
    id: messages.id.refusals[code] ?? messages.id.refusals.server_error,
    en: messages.en.refusals[code] ?? messages.en.refusals.server_error,
  };

export const CANCELLED_BY = {
  runner: 'Peserta · The runner',
  organiser: 'Panitia · The organiser',
  event_cancelled: 'Panitia · The organiser',
};
