import { mentionAtCaret, type Author } from "@tenvotes/contract";
import { useLayoutEffect, useRef, useState, type RefObject } from "react";
import { Platform, type TextInput, type TextInputKeyPressEvent } from "react-native";

import { textControl } from "@/components/ui/text-control";
import { insertMention } from "@/mentions/insert-mention";
import { usePeopleSuggestions } from "@/queries/people";

interface MentionInput {
  caret: number;
  people: Author[];
  activeIndex: number;
  /** Puts the name in place of the mention being typed, or else at the end. */
  mention: (username: string) => void;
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
    input.current.focus();
    textControl.placeSelection(input.current, { start: wantedCaret.current, end: wantedCaret.current });
    wantedCaret.current = null;
  });

  function onCaret(moved: number): void {
    if (moved === caret) return;
    setCaret(moved);
    setSteps(0);
    setDismissedAt(null);
  }

  function mention(username: string): void {
    const inserted = insertMention(text, typed ?? { start: text.length, end: text.length }, username);
    wantedCaret.current = inserted.caret;
    setText(inserted.text);
    onCaret(inserted.caret);
  }

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const active = people[activeIndex];
    // A phone reports a key only after typing it, too late to give it another meaning.
    if (!active || Platform.OS !== "web") return;
    const { key } = event.nativeEvent;
    if (key === "ArrowDown") setSteps(steps + 1);
    else if (key === "ArrowUp") setSteps(steps - 1);
    else if (key === "Enter" || key === "Tab") mention(active.username);
    else if (key === "Escape") setDismissedAt(caret);
    else return;
    event.preventDefault();
  }

  return { caret, people, activeIndex, mention, onCaret, onKeyPress };
}
