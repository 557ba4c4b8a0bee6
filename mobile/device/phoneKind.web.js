const KINDS = { android: /Android/, ios: /iPhone|iPad/ };

/** The kind of phone that this browser runs on. Undefined at a desk. */
export const PHONE_KIND = Object.keys(KINDS).find((kind) => KINDS[kind].test(navigator.userAgent));
export const CAN_SHARE_TEXT = 'share' in navigator;
