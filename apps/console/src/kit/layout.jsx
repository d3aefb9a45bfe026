import BackIcon from '@mui/icons-material/ArrowBack';
import { Box, Card, Link, Stack, Typography } from '@mui/material';
import { Link as RouterLink } from 'react-router-dom';
import { accentFade, colors } from './colors.js';
import { t } from './language.js';

/** Buttons, chips or filters side by side, wrapping on a phone. */
export const Row = ({ sx, ...props }) => (
  <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 1, ...sx }} {...props} />
);

/** As many equal columns as fit. */
export const Columns = ({ minWidth = 320, sx, ...props }) => (
  <Box
    sx={{
      display: 'grid',
      gap: 2,
      gridTemplateColumns: `repeat(auto-fit, minmax(min(${minWidth}px, 100%), 1fr))`,
      ...sx,
    }}
    {...props}
  />
);

export const TextLink = (props) => <Link component={RouterLink} {...props} />;

/** A value with a quieter second line. */
export const Noted = ({ note, children }) => (
  <>
    {children}
    <Typography variant="caption" color="textSecondary" component="div">
      {note}
    </Typography>
  </>
);

/** @param back `{ to, label }` of the list that this page belongs to */
export function Page({ title, intro, actions, back, children }) {
  return (
    <Stack gap={2.5}>
      <title>{t('kit.pageTitle', { title })}</title>
      <Row sx={{ gap: 2, alignItems: 'end', displayPrint: 'none' }}>
        <Box sx={{ flex: '1 1 320px', minWidth: 0 }}>
          {back && (
            <TextLink
              to={back.to}
              variant="body2"
              sx={{
                display: 'inline-flex',
                alignItems: 'center',
                gap: 0.75,
                minHeight: 44,
                mt: -1.5,
                overflowWrap: 'anywhere',
              }}
            >
              <BackIcon fontSize="small" /> {back.label}
            </TextLink>
          )}
          <Typography variant="h1" sx={{ overflowWrap: 'anywhere' }}>
            {title}
          </Typography>
          {intro && (
            <Typography
              variant="body2"
              component="div"
              color="textSecondary"
              sx={{ mt: 0.5, maxWidth: 680, overflowWrap: 'anywhere' }}
            >
              {intro}
            </Typography>
          )}
        </Box>
        {actions && <Row sx={{ width: { xs: '100%', sm: 'auto' }, '& > *': { flexGrow: 1 } }}>{actions}</Row>}
      </Row>
      {children}
    </Stack>
  );
}

export function Section({ title, actions, children }) {
  return (
    <Stack component="section" aria-label={title} gap={1.25} sx={{ minWidth: 0 }}>
      <Row sx={{ justifyContent: 'space-between' }}>
        <Typography variant="h2">{title}</Typography>
        {actions && <Row>{actions}</Row>}
      </Row>
      {children}
    </Stack>
  );
}

export const Panel = ({ sx, ...props }) => <Card sx={{ px: { xs: 2, sm: 2.5 }, py: 2, ...sx }} {...props} />;

/** One large number under its label; the page's main one is gold. */
export function Figure({ label, value, note, gold = false }) {
  const quiet = gold ? colors.onBright : colors.muted;
  return (
    <Panel
      role="group"
      aria-label={label}
      sx={{
        containerType: 'inline-size',
        ...(gold && { backgroundImage: accentFade, color: colors.onBright }),
      }}
    >
      <Typography variant="h2" component="p" sx={{ color: quiet, fontSize: '0.6875rem' }}>
        {label}
      </Typography>
      <Typography
        sx={{
          // An amount shrinks to fit its card: broken over two lines, it would be misread.
          fontSize: `clamp(0.75rem, ${135 / String(value).length}cqw, 1.625rem)`,
          fontWeight: 800,
          letterSpacing: -0.6,
        }}
      >
        {value}
      </Typography>
      {note && (
        <Typography variant="caption" component="p" sx={{ color: quiet }}>
          {note}
        </Typography>
      )}
    </Panel>
  );
}

/** Labelled values, a line each: `<Facts of={{ Network: 'Bali' }} />`. Empty ones are left out. */
export function Facts({ of: facts }) {
  return (
    <Box component="dl" sx={{ m: 0, typography: 'body2' }}>
      {Object.entries(facts)
        .filter(([, value]) => value || value === 0)
        .map(([label, value]) => (
          <Box
            key={label}
            sx={{
              display: 'flex',
              justifyContent: 'space-between',
              gap: 2,
              py: 1,
              '& + &': { borderTop: 1, borderColor: 'divider' },
            }}
          >
            <Box component="dt" sx={{ color: 'text.secondary', flexShrink: 0, maxWidth: '55%' }}>
              {label}
            </Box>
            <Box component="dd" sx={{ m: 0, textAlign: 'right', fontWeight: 500, overflowWrap: 'anywhere' }}>
              {value}
            </Box>
          </Box>
        ))}
    </Box>
  );
}
