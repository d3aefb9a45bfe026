/** Something that the operator must put right before the server can start. Shown without a stack. */
export class StartupError extends Error {}
