import { Alert, Box, Typography } from '@mui/material';
import { useRead } from '../../api/reads.js';
import { Chart } from '../../kit/Chart.jsx';
import {
  colors,
  Columns,
  Command,
  count,
  Empty,
  Loaded,
  Panel,
  Section,
  t,
  UploadInput,
} from '../../kit/index.js';
import { km } from './eventWording.jsx';

// A GPS trace of a measured course is usually within a few percent of it.
const LENGTH_TOLERANCE = 0.05;
const MAP_SIZE = 100;
const ELEVATION = [{ key: 'altM', name: t('events.elevation'), color: colors.accentBright }];

const roughKm = (distanceM) => t('events.kilometres', { distance: (distanceM / 1000).toFixed(1) });

/** `[lat, lng]` pairs on a flat page, north up, with the longer side `MAP_SIZE` long. */
function project(path) {
  const squeeze = Math.cos((path[0][0] * Math.PI) / 180);
  const [xs, ys] = [path.map(([, lng]) => lng * squeeze), path.map(([lat]) => -lat)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const [width, height] = [Math.max(...xs) - left, Math.max(...ys) - top];
  const scale = MAP_SIZE / (Math.max(width, height) || 1);
  return {
    points: xs.map((x, index) => [(x - left) * scale, (ys[index] - top) * scale]),
    viewBox: `-5 -5 ${width * scale + 10} ${height * scale + 10}`,
  };
}

function CourseMap({ label, path }) {
  const { points, viewBox } = project(path);
  const dot = ([cx, cy], fill, r) => <circle {...{ cx, cy, fill, r }} />;
  return (
    <Panel>
      <Box
        component="svg"
        role="img"
        aria-label={label}
        viewBox={viewBox}
        sx={{ display: 'block', width: '100%', height: 236 }}
      >
        <polyline
          points={points.join(' ')}
          fill="none"
          stroke={colors.accentBright}
          strokeWidth={3}
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
        {dot(points.at(-1), colors.bad, 3)}
        {dot(points[0], colors.good, 2)}
      </Box>
    </Panel>
  );
}

function Course({ event, category }) {
  const query = useRead('getCourse', { id: event.id, categoryCode: category.code });
  return (
    <Loaded query={query}>
      {({ distanceM, elevGainM, path, profile }) => (
        <>
          {event.kind === 'race' && Math.abs(distanceM / category.distanceM - 1) > LENGTH_TOLERANCE && (
            <Alert severity="warning">
              {t('events.courseMismatch', {
                trackDistance: roughKm(distanceM),
                code: category.code,
                distance: km(category.distanceM),
              })}
            </Alert>
          )}
          <Columns>
            <CourseMap label={t('events.courseMap', { code: category.code })} path={path} />
            {profile.length > 0 && (
              <Chart
                lines
                label={t('events.courseElevation', { code: category.code })}
                rows={profile.map(([alongM, altM]) => ({ name: roughKm(alongM), altM }))}
                series={ELEVATION}
                format={(altM) => `${Math.round(altM)} m`}
              />
            )}
          </Columns>
          <Typography variant="body2" color="textSecondary" sx={{ mt: -1 }}>
            {t(elevGainM === null ? 'events.courseWithoutAltitudes' : 'events.climbingCourse', {
              distance: roughKm(distanceM),
              climb: count(elevGainM),
            })}
          </Typography>
        </>
      )}
    </Loaded>
  );
}

function CourseCommands({ event, category: { code, hasCourse } }) {
  const input = { id: event.id, categoryCode: code };
  return (
    <>
      {hasCourse && (
        <Command
          endpoint="removeCourse"
          input={input}
          label={t('common.remove')}
          title={t('events.removeTheCodeCourse', { code })}
          danger
          confirm={() => t('events.removeCourseConfirm')}
          done={t('events.courseRemoved')}
        />
      )}
      <Command
        endpoint="uploadCourse"
        input={input}
        label={hasCourse ? t('events.replaceGpx') : t('events.uploadGpx')}
        title={t('events.theCodeCourse', { code })}
        action={t('events.upload')}
        done={t('events.courseSaved')}
      >
        <UploadInput
          label={t('events.chooseAGpxFile')}
          accept=".gpx"
          helperText={t('events.courseFileHelp')}
        />
      </Command>
    </>
  );
}

export default function CoursesTab({ event }) {
  return event.categories.map((category) => (
    <Section
      key={category.code}
      title={`${category.code} · ${km(category.distanceM)}`}
      actions={event.status !== 'cancelled' && <CourseCommands event={event} category={category} />}
    >
      {category.hasCourse ? (
        <Course event={event} category={category} />
      ) : (
        <Empty>{t('events.noCourse')}</Empty>
      )}
    </Section>
  ));
}
