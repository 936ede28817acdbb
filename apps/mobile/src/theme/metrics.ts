export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { chip: 12, control: 16, card: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  button: 52,
  chip: 40,
  thumbnail: 52,
  smallIcon: 16,
  icon: 20,
  largeIcon: 24,
  /** The width of the centred column on a tablet. */
  contentWidth: 600,
} as const;

export const MOTION_DURATION_MS = 220;

export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.4;
