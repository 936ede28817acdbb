export interface PhotoPicker {
  /** Returns the URIs of temporary files, or none when the user cancels. */
  pickPhotos(maxCount: number): Promise<string[]>;
}
