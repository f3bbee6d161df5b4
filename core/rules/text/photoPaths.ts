/** A photo is known by its path alone, so that it survives a change of the server's address. */
export const photoPath = (id: string): string => `/photos/${id}.jpg`;

export const photoIdIn = (url: string): string | undefined => /\/photos\/([\da-f-]{36})\.jpg$/.exec(url)?.[1];

/** The longest side, in pixels, at which a photo is kept. */
export const PHOTO_SIDE = 1600;
