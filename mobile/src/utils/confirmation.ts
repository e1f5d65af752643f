import { observable } from "./observable";

export interface Question {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export const openQuestion = observable<(Question & { answer: (agreed: boolean) => void }) | null>(null);

/** Asks in the app's own dialog, since React Native's `Alert` does nothing on the web. */
export function askToConfirm(question: Question): Promise<boolean> {
  openQuestion.get()?.answer(false);
  return new Promise((resolve) => {
    openQuestion.set({
      ...question,
      answer(agreed) {
        openQuestion.set(null);
        resolve(agreed);
      },
    });
  });
}
