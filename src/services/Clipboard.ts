export interface Clipboard {
  /** Resolves to an empty string when the clipboard holds no text. iOS prompts on each call. */
  readText(): Promise<string>;
  writeText(text: string): void;
}
