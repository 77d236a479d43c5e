import { Keyboard } from "react-native";
import { create } from "zustand";
import { onSignOut } from "../../services/storage/userStorage";

type Question = { title: string; message?: string; confirmLabel: string; cancelLabel?: string; danger?: boolean };

export const useQuestion = create<{ asked?: Question & { answer: (confirmed: boolean) => void } }>(() => ({}));

const dismiss = () => useQuestion.getState().asked?.answer(false);
onSignOut(dismiss);

/** Asks in a dialog, and resolves to whether the user agreed. */
export function confirm(question: Question): Promise<boolean> {
  dismiss();
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useQuestion.setState({ asked: undefined });
      resolve(confirmed);
    };
    useQuestion.setState({ asked: { ...question, answer } });
  });
}
