import { useTranslation } from 'react-i18next';
import Loaded from '../../../components/states/Loaded';
import RouteMap from '../../../components/map/RouteMap';
import Section from '../../../components/layout/Section';
import { useRead } from '../../../hooks/useRead';
import { nameOfCategory } from '../eventWords';
import ElevationCard from './ElevationCard';

// About 100 m: ends that are closer than this are one start and finish area.
const LOOP_DEGREES = 0.001;

function pinsOf(path, t) {
  const [start, finish] = [path[0], path.at(-1)];
  const isLoop = Math.hypot(start.lat - finish.lat, start.lng - finish.lng) < LOOP_DEGREES;
  const pin = (point, key) => ({ ...point, major: true, name: t(key) });
  return isLoop
    ? [pin(start, 'events.course.startAndFinish')]
    : [pin(start, 'events.course.start'), pin(finish, 'events.course.finish')];
}

export default function CourseSection({ eventId, category }) {
  const { t } = useTranslation();
  const query = useRead('getCourse', { id: eventId, categoryCode: category.code });
  const title = t('events.course.title', { name: nameOfCategory(category) });

  return (
    <Section title={title}>
      <Loaded query={query} skeleton={[240, 150]} showAge={false}>
        {(course) => {
          const path = course.path.map(([lat, lng]) => ({ lat, lng }));
          return (
            <>
              <RouteMap key={category.code} label={title} path={path} pins={pinsOf(path, t)} />
              {course.profile.length > 1 && <ElevationCard course={course} />}
            </>
          );
        }}
      </Loaded>
    </Section>
  );
}
