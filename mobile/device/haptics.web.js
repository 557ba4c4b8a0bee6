// Browsers refuse, and log an error, until the page has been touched.
const buzz = (pattern) => navigator.userActivation?.hasBeenActive && navigator.vibrate?.(pattern);

export const buzzSuccess = () => buzz(40);
export const buzzWarning = () => buzz([80, 80, 80]);
