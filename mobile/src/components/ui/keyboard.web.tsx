// A browser resizes the page for its keyboard, so the web build is spared the animation libraries.
export { Fragment as AboveKeyboard, Fragment as InputRoot } from "react";
export { ScrollView as FormScroll } from "react-native";
