export const LOGO_COLORS = ['#34d399', '#60a5fa', '#a78bfa', '#fbbf24'];

const SHARED_COLORS = {
  glowTop: '#3b82f6',
  glowBottom: '#f59e0b',
  darkGradient: ['#0b1220', '#0f1c2e', '#111827'],
  portion: '#f59e0b',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#f5f7fb',
  card: '#ffffff',
  input: '#ffffff',
  selected: '#e8f0fe',
  text: '#111827',
  secondaryText: '#4b5563',
  divider: '#e5e7eb',
  inputBorder: '#7c8798',
  primary: '#2563eb',
  primaryText: '#1d4ed8',
  success: '#047857',
  successText: '#036b4e',
  accent: '#7c3aed',
  accentText: '#6d28d9',
  warning: '#92400e',
  danger: '#b91c1c',
  // Text and icons on a surface filled with primary, success, accent or danger.
  onFill: '#ffffff',
  shadow: '#0f172a14',
  pastels: ['#fef3c7', '#fee2e2', '#dcfce7', '#ede9fe', '#dbeafe', '#ffedd5'],
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#0f172a',
  card: '#192134',
  input: '#232b3e',
  selected: '#1e3152',
  text: '#f1f5f9',
  secondaryText: '#a8b5c8',
  divider: '#ffffff1f',
  inputBorder: '#7c8798',
  primary: '#60a5fa',
  primaryText: '#60a5fa',
  success: '#6ee7b7',
  successText: '#6ee7b7',
  accent: '#c4b5fd',
  accentText: '#c4b5fd',
  warning: '#fbbf24',
  danger: '#fca5a5',
  onFill: '#0f172a',
  shadow: '#00000040',
  pastels: ['#40391f', '#452a32', '#1d3d35', '#322c55', '#1e3457', '#453224'],
};

/** Returns a six-digit hex colour at 13% opacity. */
export function toTint(color) {
  return `${color}21`;
}

/** Returns the shade of tone that keeps a contrast of 4.5 as text on a tint. */
export function getTextColor(colors, tone) {
  return colors[`${tone}Text`] ?? colors[tone];
}
