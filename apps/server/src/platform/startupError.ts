/** A reason not to start that whoever ran the command can fix. It is printed without a stack. */
export class StartupError extends Error {}
