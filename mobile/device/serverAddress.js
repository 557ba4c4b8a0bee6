export const DEFAULT_SERVER = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
export const CAN_CHOOSE_SERVER = true;
