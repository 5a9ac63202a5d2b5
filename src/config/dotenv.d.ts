/** react-native-dotenv replaces these imports with literals at build time. */
declare module '@env' {
  export const RELAY_URL: string | undefined;
}
