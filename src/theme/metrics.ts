export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export const radii = {
  none: 0,
  tag: 8,
  tile: 12,
  control: 16,
  card: 20,
  sheet: 24,
  pill: 999,
};

export const sizes = {
  touchTarget: 48,
  button: 56,
  searchBar: 56,
  mapButton: 48,
  segmentedControl: 48,
  chip: 36,
  tag: 26,
  listRow: 64,
  iconContainer: 40,
  icon: 24,
  tabBar: 64,
  tabIndicator: {width: 52, height: 32},
  screenGutter: 16,
};

export const shadows = {
  card: {boxShadow: '0px 2px 10px rgba(14,28,43,0.06)'},
  floating: {boxShadow: '0px 3px 14px rgba(14,28,43,0.16)'},
  sheet: {boxShadow: '0px -4px 22px rgba(14,28,43,0.12)'},
};
