export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radii = { tag: 10, tile: 14, field: 16, card: 20, photo: 24, sheet: 32, pill: 999 };

export const sizes = { touchTarget: 44, headerButton: 48, control: 56, header: 64 };

export const shadows = {
  control: '0px 4px 14px rgba(20, 14, 24, 0.14)',
  card: '0px 10px 24px rgba(20, 14, 24, 0.18)',
  brand: '0px 8px 20px rgba(233, 64, 87, 0.36)',
};
