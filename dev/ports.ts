export const API_PORT = 8000;
export const METRO_PORT = 8081;
