export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;
export const radius = {sm: 12, md: 18, lg: 24, pill: 999} as const;
export const sizes = {touchTarget: 48, button: 54, scoreKey: 60} as const;
