// The ports of `npm run dev`. A debug build on a phone expects the default API and Metro ports.
export const API_PORT = Number(process.env.API_PORT ?? 8000);
export const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);
