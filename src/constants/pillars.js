export const PILLAR_STYLES = {
  nutrition: { icon: 'nutrition', tone: 'success' },
  exercise: { icon: 'walk', tone: 'primary' },
  stress: { icon: 'leaf', tone: 'accent' },
  social: { icon: 'people', tone: 'warning' },
};
