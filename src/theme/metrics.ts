export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { tile: 12, row: 16, card: 20, sheet: 24, capsule: 999 };

export const sizes = {
  touchTarget: 44,
  field: 52,
  search: 48,
  chip: 36,
  formWidth: 440,
  contentWidth: 720,
  wideBreakpoint: 900,
};

export const durations = { fast: 120, base: 200, slow: 320 };

/** Only for what floats over the map. */
export const floatingShadow = { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.18)' };
