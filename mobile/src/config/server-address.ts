import Constants from "expo-constants";
import { Platform } from "react-native";

/** The web build is served by the server that it calls. Every other build is told the address: see `.env.example`. */
const SERVER_ORIGIN: string =
  Platform.OS === "web" && !__DEV__ ? window.location.origin : Constants.expoConfig?.extra?.serverOrigin;

export const API_URL = `${SERVER_ORIGIN}/api`;

/** The full address of a path on the server: a picture, or a page of the web build. */
export function serverUrl(path: string): string {
  return SERVER_ORIGIN + path;
}
