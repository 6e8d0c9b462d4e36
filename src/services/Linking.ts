export interface Linking {
  /** Rejects when no app can open `url`. */
  openUrl(url: string): Promise<void>;
  /** Searches for `address` in the phone's map app. Rejects when there is none. */
  openMap(address: string): Promise<void>;
  openAppSettings(): Promise<void>;
}
