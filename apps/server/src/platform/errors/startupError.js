/** Something that the operator must put right before the server can start. Shown without a stack. */
export class StartupError extends Error {}

/** Gives a `catch` handler that words a failure to listen, naming the settings to change. */
export const explainListenError =
  ({ host, port }, settingNames) =>
  (error) => {
    if (!['listen', 'bind', 'getaddrinfo'].includes(error.syscall)) throw error;
    throw new StartupError(`Cannot listen on ${host}:${port} (${error.code}). Set another ${settingNames}.`);
  };
