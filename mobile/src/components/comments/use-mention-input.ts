import { mentionAtCaret, type Author } from "@tenvotes/contract";
import { useLayoutEffect, useRef, useState, type RefObject } from "react";
import { Platform, type TextInput, type TextInputKeyPressEvent } from "react-native";

import { textControl } from "@/components/ui/text-control";
import { appendMention, insertMention, type TextWithCaret } from "@/mentions/insert-mention";
import { usePeopleSuggestions } from "@/queries/people";

/** Safari ends a composition before it reports the Enter that confirmed it, and only this code tells. */
const IME_KEY_CODE = 229;

interface MentionInput {
  caret: number;
  people: Author[];
  activeIndex: number;
  /** Puts the name in place of the mention being typed. */
  complete: (username: string) => void;
  /** Adds the name of someone who is replied to. */
  address: (username: string) => void;
  onCaret: (caret: number) => void;
  onKeyPress: (event: TextInputKeyPressEvent) => void;
}

/** The @name autocomplete of a text input. */
export function useMentionInput(
  input: RefObject<TextInput | null>,
  articleId: string,
  text: string,
  setText: (text: string) => void,
): MentionInput {
  const [caret, setCaret] = useState(0);
  const [steps, setSteps] = useState(0);
  const [dismissedAt, setDismissedAt] = useState<number | null>(null);
  const wantedCaret = useRef<number | null>(null);

  const typed = caret === dismissedAt ? null : mentionAtCaret(text, caret);
  const people = usePeopleSuggestions(articleId, typed && text.slice(typed.start + 1, caret));
  const activeIndex = people.length > 0 ? ((steps % people.length) + people.length) % people.length : 0;

  // The caret is set once, with the text, and otherwise left to the platform: a controlled one jumps on phones.
  useLayoutEffect(() => {
    if (wantedCaret.current === null || !input.current) return;
    textControl.placeSelection(input.current, { start: wantedCaret.current, end: wantedCaret.current });
    wantedCaret.current = null;
  });

  function onCaret(moved: number): void {
    if (moved === caret) return;
    setCaret(moved);
    setSteps(0);
    setDismissedAt(null);
  }

  function write(inserted: TextWithCaret): void {
    input.current?.focus();
    if (inserted.text === text && inserted.caret === caret) return;
    wantedCaret.current = inserted.caret;
    setText(inserted.text);
    onCaret(inserted.caret);
  }

  function complete(username: string): void {
    if (typed) write(insertMention(text, typed, username));
  }

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const active = people[activeIndex];
    // A phone reports a key only after typing it, too late to give it another meaning.
    if (!active || Platform.OS !== "web") return;
    const { key, isComposing, keyCode } = event.nativeEvent as KeyboardEvent & typeof event.nativeEvent;
    if (isComposing || keyCode === IME_KEY_CODE) return;
    if (key === "ArrowDown") setSteps(steps + 1);
    else if (key === "ArrowUp") setSteps(steps - 1);
    else if (key === "Enter" || key === "Tab") complete(active.username);
    else if (key === "Escape") setDismissedAt(caret);
    else return;
    event.preventDefault();
  }

  return {
    caret,
    people,
    activeIndex,
    complete,
    address: (username) => write(appendMention(text, username)),
    onCaret,
    onKeyPress,
  };
}
