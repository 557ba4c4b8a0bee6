export const color = {
  page: '#f4f6f9',
  card: '#ffffff',
  ink: '#1b1b33',
  muted: '#555555',
  placeholder: '#6b7280',
  onDark: '#ffffff',
  blue: '#0062cc',
  green: '#2e7d32',
  amber: '#9a5b00',
  red: '#c62828',
  border: '#7b868c',
  divider: '#dfe3e8',
  scrim: 'rgba(0, 0, 0, 0.5)',
  viewer: '#000000',
};

/** The pale ground that each text colour keeps its contrast on. */
export const tint = { blue: '#e6f0fb', green: '#eef7ee', amber: '#fff4e0', red: '#fdecec', muted: '#eceff3' };

export const space = { hair: 2, xs: 4, sm: 8, md: 12, card: 15, lg: 20, xl: 32 };

export const radius = { tag: 6, control: 8, card: 10 };

export const fontSize = { caption: 12, small: 14, body: 16, large: 18, title: 22, display: 30 };

export const size = {
  touch: 48,
  icon: 22,
  smallIcon: 16,
  largeIcon: 48,
  thumbnail: 64,
  photo: 104,
  textArea: 96,
  tabBar: 60,
  sideBar: 190,
  dialog: 420,
  listPane: 440,
  banner: 560,
  readable: 720,
  wideWindow: 1000,
};

export const shadow = {
  card: '0 1px 3px rgba(27, 27, 51, 0.14)',
  floating: '0 4px 16px rgba(27, 27, 51, 0.35)',
};

export const DIMMED = 0.6;
