import { color, fontSize } from '../styles/tokens';

const font = (fontWeight) => ({ fontFamily: 'System', fontWeight });

export const THEME = {
  dark: false,
  fonts: { regular: font('400'), medium: font('500'), bold: font('700'), heavy: font('700') },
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
