import { Platform } from 'react-native';

export const PHONE_KIND = Platform.OS;
export const CAN_SHARE_TEXT = true;
