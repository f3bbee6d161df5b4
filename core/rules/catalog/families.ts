// Categories and families are only words on a product. Those that differ only in case are one.

export const groupKey = (words: string): string => words.toLowerCase();

export const variantName = (family: string, variant: string): string => `${family} - ${variant}`;
