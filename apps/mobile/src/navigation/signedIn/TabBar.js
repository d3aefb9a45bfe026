import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../../components/basics/Icon';
import { inks } from '../../styles/colors';
import { areas } from '../areas';
import { screenNamed } from '../screens';

const Tab = createBottomTabNavigator();
const BAR_HEIGHT = 58;

export const tabs = areas.flatMap((area) => area.tab ?? []);

export default function TabBar() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: inks.accent,
        tabBarInactiveTintColor: inks.faint,
        // Five labels share a line, so they keep their size, as in the systems' own bars.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: 'System', fontSize: 11, lineHeight: 14, fontWeight: '600' },
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
      }}
    >
      {tabs.map(({ name, icon, label }) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={screenNamed(name)}
          options={{
            title: t(label),
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} tone={focused ? 'accent' : 'faint'} size={24} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
