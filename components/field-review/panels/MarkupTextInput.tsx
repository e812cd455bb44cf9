import { type ReactElement, useEffect, useRef, useState } from "react";
import type { TextInput } from "react-native";
import type { Markup } from "@/api/generated/types.gen";
import TextField from "@/components/common/TextField";
import { MAX_TEXT_LENGTH } from "@/constants/limits";
import type { Editor } from "@/hooks/field-review/useEditor";
import { updateMarkup } from "@/services/fields/edits";
import { normalizeText, replaceText } from "@/services/fields/markupText";

export type MarkupTextInputProps = { editor: Editor; markup: Markup };

export default function MarkupTextInput({
  editor,
  markup,
}: MarkupTextInputProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  // The markup holds trimmed text; the input keeps the space that was just typed.
  const [input, setInput] = useState("");
  const text = markup.text ?? "";
  const shouldFocus = text === "" && editor.selection.intent !== "positioning";

  useEffect(() => {
    if (shouldFocus) inputRef.current?.focus();
  }, [shouldFocus]);

  function handleChangeText(value: string): void {
    const page = editor.getPage(markup.page);
    setInput(value);
    editor.applyEdit(
      (draft) =>
        updateMarkup(draft, markup.id, (current) =>
          replaceText(current, value, page),
        ),
      markup.id,
    );
  }

  return (
    <TextField
      ref={inputRef}
      label="Text on the page"
      isLabelHidden
      placeholder="A new price, a date, a name…"
      multiline
      maxLength={MAX_TEXT_LENGTH}
      hint={
        input.length >= MAX_TEXT_LENGTH
          ? `That’s the limit of ${MAX_TEXT_LENGTH} characters.`
          : undefined
      }
      value={normalizeText(input) === text ? input : text}
      onChangeText={handleChangeText}
    />
  );
}
