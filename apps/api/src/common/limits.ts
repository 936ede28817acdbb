export const MAX_PHOTO_MEGABYTES = 8;
export const MAX_PHOTO_MEGAPIXELS = 50;
export const MAX_JSON_KILOBYTES = 32;
