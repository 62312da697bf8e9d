/** Something that the developer can put right. Its message says how, so it is shown without a stack. */
export class SetupError extends Error {}
