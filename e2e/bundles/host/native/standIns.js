export const SCREEN = { width: 390, height: 844, scale: 2, fontScale: 1 };

/** Functions of these names that do nothing. */
export const ignoring = (...names) => Object.fromEntries(names.map((name) => [name, () => {}]));

/** The same, for functions that answer with a promise. */
export const agreeing = (...names) => Object.fromEntries(names.map((name) => [name, async () => {}]));

export const EMITS = ignoring('addListener', 'removeListeners');

export const constants = (values) => ({ getConstants: () => values });

/** Of `{ package: { name: value } }`, the entries `[name, value, package]` whose package the build links. */
export const linkedEntries = (build, byPackage) =>
  Object.entries(byPackage)
    .filter(([packageName]) => build.links(packageName))
    .flatMap(([packageName, named]) => Object.entries(named).map((entry) => [...entry, packageName]));
