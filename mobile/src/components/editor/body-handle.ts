import type { TextInput } from "react-native";

import { textControl } from "@/components/ui/text-control";
import type { OpenDraft } from "@/drafts/open-draft";
import { continueBlock, isEnter } from "@/editing/continue-block";
import { caretAt, spanWithin, spliceBetween, type SelectedText, type Span } from "@/editing/splices";

type Change = (selected: SelectedText) => SelectedText;

/**
 * Lets the toolbar and the uploads change the body. The input's selection is never a prop,
 * which makes the caret jump on phones: it is set once, after such a change.
 */
export class BodyHandle {
  private input: TextInput | null = null;
  private selectionToPlace: Span | undefined;

  constructor(private readonly open: OpenDraft) {}

  readonly attach = (input: TextInput | null): void => {
    this.input = input;
  };

  /** Focuses the body with the caret where the draft has it. */
  focus(): void {
    const selection = spanWithin(this.open.draft.body, this.open.caret);
    // A browser scrolls to the caret as it focuses; a phone may move the caret as it does.
    this.place(selection);
    this.input?.focus();
    this.place(selection);
  }

  /** `byHistory` is a browser's undo or redo, which must give back the very text that there was. */
  typed(body: string, byHistory = false): void {
    const { input, open } = this;
    const before = open.draft.body;
    // A phone reports the caret only after the text, and a browser not at all after dictation or a paste from the menu.
    const expected = caretAt(Math.max(0, spanWithin(before, open.caret).end + body.length - before.length));
    open.type({ body });
    open.moveCaret(input ? textControl.readSelection(input, expected) : expected);
    if (!byHistory && isEnter(before, body, open.caret.end)) this.apply(continueBlock, true);
  }

  /** A change that the writer asked for. */
  edit(change: Change): void {
    this.input?.focus();
    this.apply(change, true);
  }

  /** A change that must not disturb the writer, wherever the focus is. */
  editQuietly(change: Change): void {
    this.apply(change, false);
  }

  /** To be called once the input shows the draft's body. */
  afterRender(): void {
    if (this.selectionToPlace) this.place(this.selectionToPlace);
    this.selectionToPlace = undefined;
  }

  private selection(): Span {
    return this.input ? textControl.readSelection(this.input, this.open.caret) : this.open.caret;
  }

  private place(selection: Span): void {
    if (this.input) textControl.placeSelection(this.input, selection);
    this.open.moveCaret(selection);
  }

  private apply(change: Change, asTyped: boolean): void {
    const { input, open } = this;
    const { body } = open.draft;
    const selection = spanWithin(body, this.selection());
    const changed = change({ text: body, selection });
    if (changed.text === body) return changed.selection === selection ? undefined : this.place(changed.selection);
    if (input) textControl.writeAhead(input, spliceBetween(body, changed.text), asTyped);
    const shownAlready = open.draft.body === changed.text;
    open.type({ body: changed.text });
    open.moveCaret(changed.selection);
    if (shownAlready) this.place(changed.selection);
    else this.selectionToPlace = changed.selection;
  }
}
