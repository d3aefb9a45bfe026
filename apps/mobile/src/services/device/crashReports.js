import Bugsnag from '@bugsnag/expo';
import { settings } from '../../config/settings';

/** Reports unhandled errors when the build has a key: the stack and the device, and nothing about the person. */
export function startCrashReports() {
  if (!settings.bugsnagKey) return;
  Bugsnag.start({
    apiKey: settings.bugsnagKey,
    autoTrackSessions: false,
    collectUserIp: false,
    // Breadcrumbs would carry addresses and console lines, which can hold places and users' words.
    enabledBreadcrumbTypes: [],
    onError(event) {
      event.setUser(undefined, undefined, undefined);
      delete event.device.id;
    },
  });
}

export function reportCrash(error) {
  if (Bugsnag.isStarted()) Bugsnag.notify(error);
}
