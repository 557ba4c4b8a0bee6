import config from '../app.json';

/** Opens the installed app. It stands where a server's origin does: roofleak:///app/leaks/ID. */
export const APP_SCHEME = `${config.expo.scheme}://`;
