import { ignoring, SCREEN } from './standIns.js';

const FRAME = { x: 0, y: 0, width: SCREEN.width, height: SCREEN.height };
const INSETS = { top: 24, right: 0, bottom: 24, left: 0 };
export const RAW_TEXT = 'RCTRawText';

/** How the names of each package's native views begin. Expo's own report themselves when they are missing. */
const VIEWS = {
  'react-native': /^(RCT|Android|PullToRefreshView|ActivityIndicatorView|Switch)/,
  expo: /^ViewManagerAdapter_/,
  '@react-native-community/datetimepicker': /^RNDateTimePicker/,
  'react-native-gesture-handler': /^RNGestureHandler/,
  'react-native-maps': /^(RNMaps|AIRMap)/,
  'react-native-safe-area-context': /^RNCSafeArea/,
  'react-native-screens': /^RNS(?!VG)/,
  'react-native-svg': /^RNSVG/,
  'react-native-webview': /^RNCWebView/,
};

/** Worklets know an object of the native side by its claim to have every property. */
const hostObject = (fields) => new Proxy(fields, { has: () => true });

/** Fabric, as React calls it: a tree of `{ name, props, children }` in which every view fills the screen. */
export function createViews({ build, device, engine }) {
  const linked = Object.keys(VIEWS).filter(build.links);
  const exists = (name) => linked.some((packageName) => VIEWS[packageName].test(name));
  let roots = [];
  let dispatch;

  const send = (view, type, event) =>
    engine.call(dispatch, view.handle, type, engine.adopt({ target: view.tag, ...event }));
  const clone = (view, props, children) =>
    hostObject({ ...view, props: { ...view.props, ...props }, children: [...children] });

  function createNode(tag, name, _surface, props, handle) {
    if (!exists(name)) device.report(`No linked package has the native view ${name}`);
    const view = hostObject({ tag, name, handle, props: props ?? {}, children: [] });
    if (name === 'RNCSafeAreaProvider')
      engine.soon(send, view, 'topInsetsChange', { insets: INSETS, frame: FRAME });
    if (view.props.onLayout) engine.soon(send, view, 'topLayout', { layout: FRAME });
    return view;
  }

  function appendChild(parent, child) {
    if (child.name === RAW_TEXT && !/Text/.test(parent.name))
      device.report(`The text "${child.props.text}" is in a ${parent.name}, outside any <Text>`);
    parent.children.push(child);
  }

  return {
    exists,
    send,
    roots: () => roots,
    manager: {
      createNode,
      appendChild,
      cloneNodeWithNewProps: (view, props) => clone(view, props, view.children),
      cloneNodeWithNewChildren: (view) => clone(view, {}, []),
      cloneNodeWithNewChildrenAndProps: (view, props) => clone(view, props, []),
      createChildSet: () => [],
      appendChildToSet: (set, child) => set.push(child),
      completeRoot: (_surface, set) => (roots = set),
      registerEventHandler: (handler) => (dispatch = handler),
      measure: (_view, answer) => answer(0, 0, FRAME.width, FRAME.height, 0, 0),
      ...ignoring('dispatchCommand', 'setIsJSResponder', 'sendAccessibilityEvent', 'setNativeProps'),
      ...ignoring('findShadowNodeByTag_DEPRECATED', 'configureNextLayoutAnimation'),
    },
    dom: {
      linkRootNode: () => ({}),
      isConnected: () => true,
      getParentNode: () => null,
      getChildNodes: () => [],
      getBoundingClientRect: () => Object.values(FRAME),
      measure: (_view, answer) => answer(0, 0, FRAME.width, FRAME.height, 0, 0),
      ...ignoring('setNativeProps'),
    },
  };
}
