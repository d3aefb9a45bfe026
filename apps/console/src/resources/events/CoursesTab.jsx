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
  UploadInput,
} from '../../kit/index.js';
import { km } from './eventWording.jsx';

// A GPS trace of a measured course is usually within a few percent of it.
const LENGTH_TOLERANCE = 0.05;
const MAP_SIZE = 100;
const ELEVATION = [{ key: 'altM', name: 'Elevation', color: colors.accentBright }];

const roughKm = (distanceM) => `${(distanceM / 1000).toFixed(1)} km`;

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
              This track is {roughKm(distanceM)}, but {category.code} is {km(category.distanceM)}. Check that
              it is the right file.
            </Alert>
          )}
          <Columns>
            <CourseMap label={`Map of the ${category.code} course`} path={path} />
            {profile.length > 0 && (
              <Chart
                lines
                label={`Elevation of the ${category.code} course`}
                rows={profile.map(([alongM, altM]) => ({ name: roughKm(alongM), altM }))}
                series={ELEVATION}
                format={(altM) => `${Math.round(altM)} m`}
              />
            )}
          </Columns>
          <Typography variant="body2" color="textSecondary" sx={{ mt: -1 }}>
            {roughKm(distanceM)} from the green dot to the red
            {elevGainM === null ? '. The file has no altitudes.' : `, climbing ${count(elevGainM)} m.`}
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
          label="Remove"
          title={`Remove the ${code} course?`}
          danger
          confirm={() => 'Runners will no longer see its map and elevation.'}
          done="Course removed"
        />
      )}
      <Command
        endpoint="uploadCourse"
        input={input}
        label={hasCourse ? 'Replace GPX' : 'Upload GPX'}
        title={`The ${code} course`}
        action="Upload"
        done="Course saved"
      >
        <UploadInput label="Choose a GPX file" accept=".gpx" helperText="A track or a route, up to 10 MB." />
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
        <Empty>No course yet. Upload a GPX file to show runners the map and the climbs.</Empty>
      )}
    </Section>
  ));
}
