// Bugsnag's Expo client runs on phones only; in a browser, errors stay in its console.
export function startCrashReports() {}

export const reportCrash = (error) => console.error(error);
