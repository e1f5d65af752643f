import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { welcomeGradient } from "@/theme/tokens";

/** Fills its parent. */
export function WelcomeGradient(): ReactElement {
  return <LinearGradient colors={welcomeGradient} style={StyleSheet.absoluteFill} />;
}
