import { DefaultTheme } from '@react-navigation/native';
import { color, fontSize } from '../styles/tokens';

export const THEME = {
  ...DefaultTheme,
  colors: {
    primary: color.blue,
    background: color.page,
    card: color.card,
    text: color.ink,
    border: color.divider,
    notification: color.red,
  },
};

export const HEADER_OPTIONS = {
  headerTitleStyle: { fontSize: fontSize.large, fontWeight: '700' },
  headerBackButtonDisplayMode: 'minimal',
};
