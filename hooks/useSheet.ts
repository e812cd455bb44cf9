import { useState } from "react";
import { Keyboard } from "react-native";

export type Sheet<Subject = void> = {
  /** What the sheet was last opened for. It stays set while the sheet animates out. */
  subject: Subject | undefined;
  open: (subject: Subject) => void;
  props: { isVisible: boolean; onClose: () => void };
};

export function useSheet<Subject = void>(): Sheet<Subject> {
  const [subject, setSubject] = useState<Subject>();
  const [isVisible, setIsVisible] = useState(false);
  return {
    subject,
    open: (newSubject) => {
      Keyboard.dismiss();
      setSubject(newSubject);
      setIsVisible(true);
    },
    props: { isVisible, onClose: () => setIsVisible(false) },
  };
}
