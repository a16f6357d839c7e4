export const colors = {
  // Sheets
  sheet: '#141415',
  card: '#222224',
  control: '#2E2E31',
  divider: '#313134',
  inactive: '#3A3A3E',
  panel: '#0B0B0C',
  panelBorder: '#28282B',
  text: '#F4F2ED',
  muted: '#A09D96',
  light: '#FBFAF6',
  onLight: '#141415',
  scrim: 'rgba(0, 0, 0, 0.38)',
  modalScrim: 'rgba(70, 70, 74, 0.55)',
  transparent: 'transparent',
  sheetTransparent: 'rgba(20, 20, 21, 0)',

  // Signals
  accent: '#FF5A47',
  accentDim: '#57231E',
  onAccent: '#190503',
  danger: '#D9200F',
  white: '#FFFFFF',
  green: '#52D681',
  greenDim: '#16301F',
  amber: '#FFB224',
  amberDim: '#33270E',
  amberText: '#FFE9BF',
  gold: '#F5C542',
  blue: '#6FB7FF',
  orange: '#FF8A3D',
  purple: '#B79CFF',

  // The display
  display: '#0F0F10',
  displayText: '#F7F2E4',
  displayDim: '#A8A398',
  displayUnlit: '#2A2927',
  displayDot: 'rgba(255, 255, 255, 0.045)',

  // The housing
  housingTop: '#F0ECE4',
  housingBottom: '#D6D1C5',
  housingGrain: 'rgba(80, 70, 50, 0.028)',
  housingCaption: '#5A574F',
  housingAlert: '#8F1408',
  recess: '#C6C1B4',
  lampOff: '#918D82',
  lampGreen: '#3DAE62',
  lampRed: '#F0402C',
  buttonTop: '#FAF8F3',
  buttonBottom: '#E1DDD3',
  buttonEdge: '#ABA69A',
  buttonText: '#27251F',
  primaryTop: '#FF6F5C',
  primaryBottom: '#D9200F',
  primaryEdge: '#8F1408',

  // The achievement card
  paperTop: '#FCFAF4',
  paperBottom: '#EFEADF',
  paperText: '#2F2D28',
  paperMuted: '#625F57',
  paperHeading: '#B3200F',
} as const;

export type ColorName = keyof typeof colors;

/** Heart rate zones 1 to 5. */
export const ZONE_COLORS: ColorName[] = ['blue', 'green', 'amber', 'orange', 'accent'];

export const BAND_COLORS = { ready: 'green', easy: 'amber', recover: 'accent' } as const;

export const CATEGORY_COLORS = {
  combat: 'accent',
  strength: 'gold',
  endurance: 'blue',
  mobility: 'green',
  team: 'purple',
} as const;
