import { DarkTheme, getStateFromPath, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import Overlays from '../components/overlays/Overlays';
import { colors } from '../styles/colors';
import { paperTheme } from '../styles/paperTheme';
import { screenNamed } from './screens';

const Stack = createStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, card: colors.panel, border: colors.hairline },
};
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const DOCUMENT_TITLE = { enabled: false };

/**
 * A stack of `screens` ({ Name: { path, options? } }), the first at the bottom, under the overlays.
 * One that is itself a navigator has a `component` and its `links`. It opens at `startPath`, if that is
 * one of its own.
 */
export default function Frame({ screens, startPath, children }) {
  const entries = Object.entries(screens);
  const linking = {
    prefixes: [`${Constants.expoConfig.scheme}://`],
    config: {
      path: Platform.OS === 'web' ? 'app' : undefined,
      initialRouteName: entries[0][0],
      screens: Object.fromEntries(entries.map(([name, { path, links }]) => [name, links ?? path])),
    },
  };

  return (
    <NavigationContainer
      theme={THEME}
      linking={linking}
      initialState={startPath && getStateFromPath(startPath, linking.config)}
      documentTitle={DOCUMENT_TITLE}
    >
      <PaperProvider theme={paperTheme}>
        <Overlays>
          <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            {entries.map(([name, { component, options }]) => (
              <Stack.Screen
                key={name}
                name={name}
                getComponent={component ? () => component : screenNamed(name)}
                options={options}
              />
            ))}
          </Stack.Navigator>
        </Overlays>
        {children}
      </PaperProvider>
    </NavigationContainer>
  );
}
