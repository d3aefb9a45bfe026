/**
 * The screens that the app opens on, by name. A screen's module runs when it is first shown.
 * A browser loads these before it draws anything, so what they import must stay small.
 */
export const firstScreens = {
  Welcome: () => require('../../screens/account/WelcomeScreen').default,
  Home: () => require('../../screens/home/HomeScreen').default,
  Pass: () => require('../../screens/pass/overview/PassScreen').default,
};
