import { DateInput } from '@bus-ticket-running/contract';
import { DAY_MS, localDate, monthSpan, WIB, ZONES } from '@bus-ticket-running/rules';
import { useState } from 'react';
import { Chips, DateFilter, useNetworkFilters } from './filters.jsx';
import { t } from './language.js';
import { Row } from './layout.jsx';
import { useToday } from './useToday.js';
import { zoneOf } from './wording.js';

export const lastDateBefore = (month) => localDate(monthSpan(month, WIB).from - DAY_MS, WIB);

function presetsOf(lastDate) {
  const month = lastDate.slice(0, 7);
  const endOfLastMonth = lastDateBefore(month);
  return {
    [t('common.today')]: { from: lastDate, to: lastDate },
    [t('kit.thisMonth')]: { from: `${month}-01`, to: lastDate },
    [t('kit.lastMonth')]: { from: `${endOfLastMonth.slice(0, 7)}-01`, to: endOfLastMonth },
    [t('kit.thisYear')]: { from: `${lastDate.slice(0, 4)}-01-01`, to: lastDate },
  };
}

/**
 * A report's filters: a network or a `zone`, and its dates, this month unless chosen. A named period is kept by
 * its name, so it follows the zone and the date. Gives `[filters, setFilters, periodFilterProps]`.
 */
export function useReportFilters(defaults) {
  const [{ period, from, to, ...others }, setFilters] = useNetworkFilters({
    period: undefined,
    from: undefined,
    to: undefined,
    ...defaults,
  });
  const presets = presetsOf(useToday(ZONES[others.zone] ?? zoneOf(others.networkCode)));
  const named = presets[period] ?? presets[t('kit.thisMonth')];
  const dates = { from: from ?? named.from, to: to ?? named.to };
  return [{ ...others, ...dates }, setFilters, { ...dates, presets, setFilters }];
}

/** Holds a half-typed date, such as the year 0020 on the way to 2027, without asking for its report. */
function WholeDateFilter({ value, onChange, ...props }) {
  const [draft, setDraft] = useState({ over: value, text: value });
  function type(text) {
    const isWhole = DateInput.safeParse(text).success;
    setDraft({ over: isWhole ? text : value, text });
    if (isWhole) onChange(text);
  }
  return <DateFilter {...props} value={draft.over === value ? draft.text : value} onChange={type} />;
}

export function PeriodFilter({ from, to, presets, setFilters }) {
  const names = Object.keys(presets);
  return (
    <>
      <Chips
        label={t('kit.period')}
        choices={Object.fromEntries(names.map((name) => [name, name]))}
        value={names.find((name) => presets[name].from === from && presets[name].to === to)}
        onChange={(name) => setFilters({ period: name, from: undefined, to: undefined })}
      />
      <Row sx={{ width: { xs: '100%', sm: 'auto' }, rowGap: 2 }}>
        <WholeDateFilter
          label={t('common.from')}
          value={from}
          onChange={(date) => setFilters({ from: date })}
        />
        <WholeDateFilter label={t('kit.to')} value={to} onChange={(date) => setFilters({ to: date })} />
      </Row>
    </>
  );
}
