// Fills and colours drawn over photos are the same in both colour schemes.
const sharedColors = {
  brand: '#E94057',
  accentFill: '#D02846',
  successFill: '#12734B',
  dangerFill: '#B3261E',
  gradientStart: '#D02846',
  gradientEnd: '#8A2387',
  verified: '#1A9A66',
  onFill: '#FFFFFF',
  fieldBorder: '#8F8A96',
  inverseAccent: '#FF9DAD',
  inverseSuccess: '#6FD6A0',
  backdrop: '#000000',
  scrim: '#140E18',
  photoOverlay: 'rgba(20, 14, 24, 0.6)',
  photoTag: 'rgba(255, 255, 255, 0.18)',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  background: '#FFFFFF',
  surface: '#F5F4F6',
  elevated: '#FFFFFF',
  border: '#ECEAEE',
  text: '#1F1B24',
  textMuted: '#6B6770',
  textDisabled: '#B4B0B9',
  accent: '#D02846',
  accentTint: '#FFF0F3',
  success: '#12734B',
  successTint: '#E7F5EC',
  warning: '#8A5A00',
  warningTint: '#FFF4DC',
  danger: '#B3261E',
  dangerTint: '#FDECEA',
  inverse: '#1F1B24',
};

export const darkColors = {
  ...sharedColors,
  background: '#161418',
  surface: '#242128',
  elevated: '#242128',
  border: '#35313B',
  text: '#F6F3F8',
  textMuted: '#A8A3AE',
  textDisabled: '#5F5A66',
  accent: '#FF8095',
  accentTint: '#3A1D26',
  success: '#6FD6A0',
  successTint: '#16301F',
  warning: '#F2C265',
  warningTint: '#382C10',
  danger: '#FF8A80',
  dangerTint: '#3D1B19',
  inverse: '#3D3845',
};

/** Foreground and background colour tokens of each tone. */
export const tones = {
  neutral: { foreground: 'textMuted', background: 'surface' },
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
};
