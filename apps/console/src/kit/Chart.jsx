import { Box } from '@mui/material';
import {
  Bar,
  CartesianGrid,
  ComposedChart,
  Legend,
  Line,
  ResponsiveContainer,
  Tooltip,
  XAxis,
  YAxis,
} from 'recharts';
import { colors } from './colors.js';
import { language } from './language.js';
import { Panel } from './layout.jsx';

// Imported by its own path, not through index.js, so that only the pages with a chart download recharts.

const compact = new Intl.NumberFormat(language, { notation: 'compact', maximumFractionDigits: 1 });
const axis = { tick: { fill: colors.muted, fontSize: 12 }, tickLine: false, axisLine: false };
const tooltipStyle = { background: colors.control, border: `1px solid ${colors.outline}`, borderRadius: 12 };

/**
 * Bars, or lines, over `rows` that each have a `name`. Put the same figures in a table beside it.
 *
 * @param series `{ key, name, color }` for each figure of a row
 */
export function Chart({ label, rows, series, format, lines = false }) {
  return (
    <Panel role="img" aria-label={label} sx={{ pl: { xs: 0.5, sm: 1 }, pb: 1.5 }}>
      <Box sx={{ height: 240, typography: 'body2' }}>
        <ResponsiveContainer initialDimension={{ width: 280, height: 240 }}>
          <ComposedChart data={rows} accessibilityLayer={false} barGap={1}>
            <CartesianGrid vertical={false} stroke={colors.hairline} />
            <XAxis dataKey="name" minTickGap={16} {...axis} />
            <YAxis width={52} allowDecimals={false} tickFormatter={compact.format} {...axis} />
            <Tooltip formatter={format} contentStyle={tooltipStyle} cursor={{ stroke: colors.outline }} />
            {series.length > 1 && <Legend iconType="circle" iconSize={8} itemSorter={null} />}
            {series.map(({ key, name, color }) => {
              const shared = { dataKey: key, name, isAnimationActive: false };
              return lines ? (
                <Line
                  key={key}
                  {...shared}
                  stroke={color}
                  strokeWidth={2}
                  dot={rows.length < 15 && { fill: color }}
                />
              ) : (
                <Bar key={key} {...shared} fill={color} maxBarSize={28} radius={[4, 4, 0, 0]} />
              );
            })}
          </ComposedChart>
        </ResponsiveContainer>
      </Box>
    </Panel>
  );
}
