export interface PlaceServices {
  /** Opens a `tel:` or `mailto:` URL. Rejects if no installed app handles it. */
  openContactUrl(url: string): Promise<void>;
}
