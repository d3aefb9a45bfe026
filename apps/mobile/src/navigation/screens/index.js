import { createElement } from 'react';
import Loaded from '../../components/states/Loaded';
import Screen from '../../components/frame/Screen';
import { firstScreens } from './first';
import { useRest } from './useRest';

function ScreenOfTheRest(props) {
  const rest = useRest();
  if (rest.data) return createElement(rest.data.screens[props.route.name](), props);
  return (
    <Screen bell={false}>
      <Loaded query={rest} />
    </Screen>
  );
}

/** The navigator's `getComponent` for the screen of this name. */
export const screenNamed = (name) => firstScreens[name] ?? (() => ScreenOfTheRest);
