/** react-native-dotenv inlines these values at build time. An empty value reads as undefined. */
declare module '@env' {
  export const EXTRACTION_SERVER_URL: string | undefined;
}
