export const tax = {
  title: 'Tax',
} as const;
