/** The server that this build was made for. Without one, the app asks at sign-in. */
export const BUILT_IN_SERVER: string | null = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') || null;
