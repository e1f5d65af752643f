// React Native's own components with style props. They skip Tamagui's hooks, so list rows use them too.
import type { ReactElement, Ref } from "react";
import {
  ScrollView,
  Text,
  TextInput,
  View,
  type ScrollViewProps,
  type TextInputProps,
  type TextProps,
  type ViewProps,
} from "react-native";

import { fonts } from "@/theme/fonts";
import { colors } from "@/theme/tokens";

import { splitStyleProps, type Styled, type StyleProps } from "./style-props";

export function NativeView(props: Styled<ViewProps>): ReactElement {
  const [style, others] = splitStyleProps(props);
  return <View style={style} {...others} />;
}

export function NativeText(props: Styled<TextProps>): ReactElement {
  const [style, others] = splitStyleProps(props);
  return <Text style={style} {...others} />;
}

interface ScrollProps extends Styled<Omit<ScrollViewProps, "contentContainerStyle">> {
  /** The style of what scrolls. */
  content?: StyleProps;
  ref?: Ref<ScrollView>;
}

/** With the keyboard up, the first tap still reaches a button inside. */
export function Scroll({ content = {}, ...props }: ScrollProps): ReactElement {
  const [style, others] = splitStyleProps(props);
  const [contentStyle] = splitStyleProps(content);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={style} contentContainerStyle={contentStyle} {...others} />
  );
}

export interface InputProps extends Styled<TextInputProps> {
  ref?: Ref<TextInput>;
}

export function Input(props: InputProps): ReactElement {
  const [style, others] = splitStyleProps({ fontFamily: fonts.regular, ...props });
  return (
    <TextInput
      keyboardAppearance="dark"
      placeholderTextColor={colors.hint}
      selectionColor={colors.brand}
      style={style}
      {...others}
    />
  );
}
