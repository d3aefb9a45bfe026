import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chips from '../../../components/forms/Chips';
import { tellApart } from '../../../utils/routeGuide';

const MOST_SHOWN = 4;
const MORE = 'more';

/** Chooses one of a route's stop patterns by its index. The rare ones of a long list wait behind a last chip. */
export default function DirectionChips({ directions, value, onChange }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(directions.length <= MOST_SHOWN);

  function labelOf(way) {
    const marks = Object.entries(tellApart(way, directions)).map(([mark, stop]) =>
      t(`pass.routes.${mark}`, { stop }),
    );
    return [t('pass.routes.towards', { headsign: way.headsign }), ...marks].join(' ');
  }
  const options = directions.flatMap((way, index) =>
    showsAll || index < MOST_SHOWN - 1 || index === value ? { value: index, label: labelOf(way) } : [],
  );
  const hidden = directions.length - options.length;

  return (
    <Chips
      layout="fill"
      label={t('pass.routes.direction')}
      value={value}
      onChange={(chosen) => (chosen === MORE ? setShowsAll(true) : onChange(chosen))}
      options={hidden > 0 ? [...options, { value: MORE, label: t('pass.routes.more', { hidden }) }] : options}
    />
  );
}
