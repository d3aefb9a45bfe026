import { RAW_TEXT } from './native/views.js';

const isHidden = ({ props }) =>
  props.display === 'none' ||
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants';

/** The views in front, in reading order. Screens under it, and the other tabs, are mounted but hidden. */
export const shownIn = (views) =>
  views.filter((view) => !isHidden(view)).flatMap((view) => [view, ...shownIn(view.children)]);

// Icons are letters of a private alphabet.
const ICONS = /\p{Private_Use}/gu;

const textOf = (view) =>
  view.name === RAW_TEXT ? view.props.text.replace(ICONS, '') : view.children.map(textOf).join('');

/** What a screen reader calls a view. */
export const nameOf = (view) => view.props.accessibilityLabel ?? textOf(view);

/** The text of each line, and each label. */
export const wordsOf = (views) =>
  views
    .flatMap((view) => [
      view.name === 'RCTText' && textOf(view),
      view.props.accessibilityLabel,
      view.props.title,
    ])
    .filter(Boolean);

export const isField = (view) => /TextInput/.test(view.name);

export const takesPresses = (view) =>
  view.name === 'RCTView' && view.props.accessible && !view.props.accessibilityState?.disabled;
