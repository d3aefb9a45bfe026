import { alpha } from '@mui/material';
import { accentFade, cardFade, colors } from '../kit/colors.js';

const TOUCH_TARGET = 44;
const field = { defaultProps: { variant: 'outlined', size: 'small', fullWidth: true, margin: 'dense' } };
const label = { fontWeight: 700, textTransform: 'uppercase', color: colors.muted };
const tone = (main) => ({ main, contrastText: colors.onBright });

export const theme = {
  palette: {
    mode: 'dark',
    primary: tone(colors.accentBright),
    secondary: tone(colors.accent),
    success: tone(colors.good),
    info: tone(colors.info),
    error: tone(colors.bad),
    warning: tone(colors.accentBright),
    background: { default: colors.page, paper: colors.panel },
    text: { primary: colors.text, secondary: colors.muted },
    divider: colors.hairline,
  },
  shape: { borderRadius: 4 },
  typography: {
    fontFamily: 'system-ui, -apple-system, "Segoe UI", Roboto, "Liberation Sans", sans-serif',
    h1: { fontSize: '1.625rem', fontWeight: 700, letterSpacing: -0.6, lineHeight: 1.25 },
    h2: { ...label, fontSize: '0.8125rem', letterSpacing: 1.5, lineHeight: 1.5 },
    h3: { fontSize: '1.125rem', fontWeight: 700, lineHeight: 1.35 },
    button: { textTransform: 'none', fontWeight: 700 },
  },
  components: {
    MuiCssBaseline: {
      styleOverrides: {
        body: { fontVariantNumeric: 'tabular-nums' },
        '.Mui-focusVisible, a:focus-visible, [tabindex="0"]:focus-visible': {
          outline: `2px solid ${colors.text} !important`,
          outlineOffset: 2,
        },
      },
    },
    MuiPaper: { styleOverrides: { root: { backgroundImage: 'none' } } },
    MuiCard: {
      defaultProps: { elevation: 0 },
      styleOverrides: {
        root: { backgroundImage: cardFade, border: `1px solid ${colors.hairline}`, borderRadius: 20 },
      },
    },
    MuiButton: {
      defaultProps: { disableElevation: true, variant: 'outlined' },
      styleOverrides: {
        root: { borderRadius: 999, minHeight: TOUCH_TARGET, paddingInline: 20, lineHeight: 1.25 },
        sizeSmall: { paddingInline: 14, whiteSpace: 'nowrap', '@media (pointer: fine)': { minHeight: 34 } },
        containedPrimary: { '&:not(.Mui-disabled)': { backgroundImage: accentFade } },
        outlinedPrimary: { color: colors.text, borderColor: colors.fieldEdge },
      },
    },
    MuiIconButton: { styleOverrides: { root: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET } } },
    MuiLink: { defaultProps: { underline: 'hover' }, styleOverrides: { root: { fontWeight: 600 } } },
    MuiInputLabel: { styleOverrides: { sizeSmall: { '&:not(.MuiInputLabel-shrink)': { top: 2 } } } },
    MuiFormHelperText: { styleOverrides: { root: { lineHeight: 1.4, marginBottom: 6 } } },
    MuiTextField: field,
    MuiFormControl: field,
    MuiOutlinedInput: {
      styleOverrides: {
        root: { borderRadius: 14, backgroundColor: colors.control },
        multiline: { paddingBlock: 0 },
        inputSizeSmall: { paddingBlock: 10.5 },
        notchedOutline: { borderColor: colors.fieldEdge },
      },
    },
    MuiDialog: {
      styleOverrides: {
        paper: { borderRadius: 28, border: `1px solid ${colors.outline}`, margin: 12 },
        paperFullWidth: { width: 'calc(100% - 24px)' },
        paperWidthXs: { '&&&': { maxWidth: 444 } },
      },
    },
    MuiAlert: {
      styleOverrides: {
        root: ({ ownerState, theme: { palette } }) => ({
          borderRadius: 14,
          alignItems: 'center',
          color: colors.text,
          backgroundColor: alpha(palette[ownerState.severity].main, 0.15),
        }),
        action: { paddingTop: 0 },
      },
    },
    MuiTab: { styleOverrides: { root: { minWidth: 0 } } },
    MuiTableCell: {
      styleOverrides: {
        root: { borderColor: colors.hairline },
        sizeSmall: { padding: '10px 16px' },
        head: {
          ...label,
          fontSize: '0.6875rem',
          letterSpacing: 1,
          paddingBlock: 14,
          lineHeight: 1.3,
          '&&&': { backgroundColor: 'transparent', position: 'static' },
        },
      },
    },
    RaNotification: { styleOverrides: { root: { '& .MuiSnackbarContent-root': { borderRadius: 14 } } } },
  },
};
