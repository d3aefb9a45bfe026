import { randomUUID } from 'node:crypto';
import { expoModules } from './expoModules.js';
import { linkedEntries } from './standIns.js';

/** Made for each launch, since libraries add to these classes. */
function createClasses() {
  class EventEmitter {
    #listeners = {};
    addListener(name, listener) {
      (this.#listeners[name] ??= new Set()).add(listener);
      return { remove: () => this.#listeners[name].delete(listener) };
    }
    emit(name, event) {
      this.#listeners[name]?.forEach((listener) => listener(event));
    }
  }
  class SharedObject extends EventEmitter {
    release() {}
  }
  return {
    EventEmitter,
    SharedObject,
    NativeModule: class extends EventEmitter {},
    SharedRef: class extends SharedObject {},
  };
}

/** The global `expo`. A module keeps only the functions that this platform's own source declares. */
export function createExpo(app) {
  const { build } = app;
  const classes = createClasses();
  const entries = linkedEntries(build, expoModules(app, classes));

  function toModule([name, standIn, packageName]) {
    const isDeclared = ([key, value]) =>
      typeof value !== 'function' ||
      /^[A-Z]/.test(key) ||
      build.declaredBy(packageName).functions.includes(key);
    const members = Object.fromEntries(Object.entries(standIn).filter(isDeclared));
    return [name, Object.assign(new classes.NativeModule(), members, { __expo_module_name__: name })];
  }

  function getViewConfig(moduleName) {
    const [, , packageName] = entries.find(([name]) => name === moduleName) ?? [];
    if (!packageName) return null;
    const { props, events } = build.declaredBy(packageName);
    return {
      validAttributes: Object.fromEntries(props.map((name) => [name, true])),
      directEventTypes: Object.fromEntries(
        events.map((name) => [name.replace(/^on/, 'top'), { registrationName: name }]),
      ),
    };
  }

  return {
    ...classes,
    modules: Object.fromEntries(entries.map(toModule)),
    getViewConfig,
    uuidv4: () => randomUUID(),
  };
}
