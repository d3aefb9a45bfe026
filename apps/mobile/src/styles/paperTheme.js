// The package's root would bring in every component, as its Babel plugin does not know this export.
import { MD3DarkTheme } from 'react-native-paper/lib/module/styles/themes/v3/DarkTheme';
import { colors, inks } from './colors';

export const paperTheme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: inks.onAccent,
    background: colors.page,
    surface: colors.panel,
    onSurface: inks.plain,
    inverseSurface: inks.plain,
    inverseOnSurface: inks.onAccent,
    backdrop: colors.scrim,
    elevation: { ...MD3DarkTheme.colors.elevation, level3: colors.card },
  },
};
