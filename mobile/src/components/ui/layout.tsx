import { styled, View } from "@tamagui/core";

export const Box = View;

export const Row = styled(View, { flexDirection: "row", alignItems: "center" });

/** Keeps lines readable on tablets and in wide windows. */
export const Column = styled(View, { width: "100%", maxWidth: "$column", alignSelf: "center" });

export const Panel = styled(View, {
  backgroundColor: "$panel",
  borderColor: "$border",
  borderWidth: 1,
  borderRadius: "$panelCorner",
  padding: 20,
  gap: 12,
});
