// `done` is indexed by difficulty. Index 0 is a day that was done with no difficulty recorded, and
// has a hue of its own because any sage would read as a rating.

const light = {
  page: '#F6F6F6',
  card: '#FFFFFF',
  fill: '#E6E6E7',
  line: '#E0E0E1',
  outline: '#85858A',
  text: '#17171A',
  muted: '#5C5C60',
  faint: '#757579',
  inverse: '#FFFFFF',
  danger: '#B3261E',
  scrim: 'rgba(0, 0, 0, 0.55)',
  done: ['#ADC9D9', '#C9DCD0', '#A9C6B4', '#4F755B', '#3C5C47', '#273F30'],
  onDone: ['#17171A', '#17171A', '#17171A', '#FFFFFF', '#FFFFFF', '#FFFFFF'],
};

const dark = {
  page: '#0E0E10',
  card: '#1C1C1E',
  fill: '#2C2C2F',
  line: '#2E2E31',
  outline: '#77777C',
  text: '#F5F5F4',
  muted: '#B9B9BB',
  faint: '#86868B',
  inverse: '#0E0E10',
  danger: '#F2A19A',
  scrim: 'rgba(0, 0, 0, 0.7)',
  done: ['#426478', '#3B5244', '#4A6A57', '#7C9C89', '#A0BCAB', '#CFE2D6'],
  onDone: ['#F5F5F4', '#F5F5F4', '#F5F5F4', '#0E0E10', '#0E0E10', '#0E0E10'],
};

export const PALETTES = { light, dark };
