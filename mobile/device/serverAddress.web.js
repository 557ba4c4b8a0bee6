export const DEFAULT_SERVER = window.location.origin;
export const CAN_CHOOSE_SERVER = false;
