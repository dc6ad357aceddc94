export const SCREEN_GUTTER = 20;

export const radii = {
  badge: '9px',
  field: '14px',
  card: '20px',
  hero: '24px',
  sheet: '28px',
};

export const shadows = {
  raised: { boxShadow: '0 1px 3px rgba(35, 23, 18, 0.14)' },
  floating: { boxShadow: '0 8px 24px rgba(23, 17, 14, 0.16)' },
};
