export const teamColors = {
  A: {fill: 'primary', text: 'primaryText', container: 'primaryContainer'},
  B: {fill: 'secondary', text: 'secondaryText', container: 'secondaryContainer'},
} as const;
