/** A phone has Skia built in. */
export const loadSkia = (): Promise<void> => Promise.resolve();
