/** Has the browser keep the app's files. A phone has them installed already. */
export function keepOfflineCopy(): void {}
