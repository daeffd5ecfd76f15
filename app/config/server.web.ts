export const BUILT_IN_SERVER: string | null = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') || location.origin;
