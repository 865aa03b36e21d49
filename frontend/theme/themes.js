/** These lie over pictures or dim the screen, so every theme shares them. */
const OVERLAY_COLORS = { scrim: '#00000099', badge: '#000000BF', 'on-badge': '#FFFFFF' };

export const THEMES = {
  light: {
    name: 'Light',
    isDark: false,
    colors: {
      ...OVERLAY_COLORS,
      canvas: '#FFFFFF',
      panel: '#F1F5F9',
      raised: '#FFFFFF',
      line: '#E2E8F0',
      ink: '#1E293B',
      muted: '#566378',
      accent: '#7C3AED',
      'accent-end': '#DB2777',
      'on-accent': '#FFFFFF',
      danger: '#C81E1E',
    },
  },
  dark: {
    name: 'Dark',
    isDark: true,
    colors: {
      ...OVERLAY_COLORS,
      canvas: '#0F0F23',
      panel: '#1A1A2E',
      raised: '#1E1E3F',
      line: '#2A2A4A',
      ink: '#FFFFFF',
      muted: '#B0B0C3',
      accent: '#A78BFA',
      'accent-end': '#F472B6',
      'on-accent': '#0F0F23',
      danger: '#F87171',
    },
  },
  neon: {
    name: 'Neon Cyber',
    isDark: true,
    isPremium: true,
    glowStyle: { boxShadow: '0 0 0 1px #00F0FFB3, 0 0 12px #FF3DDB80' },
    colors: {
      ...OVERLAY_COLORS,
      canvas: '#05010D',
      panel: '#130826',
      raised: '#1A0B33',
      line: '#4A1670',
      ink: '#F4F0FF',
      muted: '#B9A7DB',
      accent: '#00F0FF',
      'accent-end': '#FF3DDB',
      'on-accent': '#05010D',
      danger: '#FF6B8B',
    },
  },
  aurora: {
    name: 'Midnight Aurora',
    isDark: true,
    isPremium: true,
    washes: [
      { color: '#0F766E', centerX: '10%', centerY: '0%' },
      { color: '#4C2FA3', centerX: '95%', centerY: '15%' },
    ],
    colors: {
      ...OVERLAY_COLORS,
      canvas: '#06121F',
      panel: '#0D2133',
      raised: '#112B40',
      line: '#1D3D55',
      ink: '#ECFDF8',
      muted: '#9DBDC9',
      accent: '#5EEAD4',
      'accent-end': '#A5B4FC',
      'on-accent': '#06121F',
      danger: '#FDA4AF',
    },
  },
};

export const FLOATING_SHADOW_STYLE = { boxShadow: '0 4px 14px #00000047' };

export const SYSTEM_THEME_ID = 'system';

export function isThemeLocked(themeId, isPremium) {
  return Boolean(THEMES[themeId]?.isPremium) && !isPremium;
}
