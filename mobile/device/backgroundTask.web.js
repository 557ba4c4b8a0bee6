/** A closed page cannot run. Its queue goes when it is next opened. */
export function runInBackground() {}
