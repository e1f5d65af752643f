import { directionOf, type Comment } from "@tenvotes/contract";
import { router } from "expo-router";
import type { ReactElement, ReactNode, Ref, RefObject } from "react";
import { Platform, View } from "react-native";

import { linkProps } from "@/components/ui/link-props";
import { NativeText, NativeView } from "@/components/ui/native";
import { directionMark, directionProps } from "@/components/ui/text-direction";
import { indexOfName, splitComment, type CommentPart } from "@/mentions/comment-parts";
import { useSession } from "@/storage/session-store";
import { fonts } from "@/theme/fonts";
import { profileRoute } from "@/utils/routes";

function Part({ text, href, username, ref }: CommentPart & { ref?: Ref<View> }): ReactNode {
  if (username) {
    return (
      <NativeText
        {...{ ref }}
        role="link"
        fontFamily={fonts.bold}
        color="$violet"
        onPress={() => router.push(profileRoute(username))}
      >
        {text}
      </NativeText>
    );
  }
  if (!href) return text;
  return (
    <NativeText color="$violet" textDecorationLine="underline" {...linkProps(href)}>
      {text}
    </NativeText>
  );
}

const TEXT = { marginTop: 4, fontFamily: fonts.regular, fontSize: 15, lineHeight: 24, color: "$text" } as const;

interface CommentTextProps {
  comment: Comment;
  /** Is given the place of the reader's name. */
  nameRef?: RefObject<View | null>;
}

export function CommentText({ comment, nameRef }: CommentTextProps): ReactElement {
  const parts = splitComment(comment);
  const userId = useSession()?.userId;
  const name = nameRef ? indexOfName(parts, comment, userId) : -1;
  const look = { ...TEXT, ...directionProps(comment.text) };
  const mark = directionMark(directionOf(comment.text));
  const spanRef = Platform.OS === "web" ? nameRef : undefined;
  return (
    <NativeView>
      <NativeText selectable {...look}>
        {mark}
        {parts.map((part, index) => (
          <Part key={index} {...part} ref={index === name ? spanRef : undefined} />
        ))}
      </NativeText>
      {/* On a phone a span has no view to measure. An unseen copy of the text up to the name ends on the name's line. */}
      {name >= 0 && !spanRef && (
        <NativeView aria-hidden pointerEvents="none" position="absolute" width="100%" opacity={0}>
          <NativeText {...look}>
            {mark}
            {parts.slice(0, name + 1).map((part, index) => (
              <Part key={index} {...part} />
            ))}
          </NativeText>
          <View ref={nameRef} collapsable={false} />
        </NativeView>
      )}
    </NativeView>
  );
}
