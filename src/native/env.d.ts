/** Build settings, inlined from `.env` or the environment by react-native-dotenv. */
declare module '@env' {
  export const PACK_BASE_URL: string | undefined;
}
