import { type ReactElement, useState } from "react";
import { View } from "react-native";
import AppText from "@/components/common/AppText";
import BottomSheet from "@/components/common/BottomSheet";
import Button from "@/components/common/Button";
import Chip from "@/components/common/Chip";
import FieldError from "@/components/common/FieldError";
import RowGroup from "@/components/common/RowGroup";
import { useDevice } from "@/hooks/useDevice";
import type { Sheet } from "@/hooks/useSheet";
import {
  createSignBySchema,
  getDefaultSignBy,
  listSignByChoices,
} from "@/services/parties/signBy";

const PICKERS = [
  { mode: "date", label: "Date" },
  { mode: "time", label: "Time" },
] as const;

export type SignBySheetProps = Sheet["props"] & {
  signBy: Date | null;
  now: Date;
  onChange: (signBy: Date | null) => void;
};

export default function SignBySheet({
  signBy,
  now,
  onChange,
  ...sheetProps
}: SignBySheetProps): ReactElement {
  const { DateTimePicker } = useDevice();
  const [editedDate, setEditedDate] = useState<Date | null>(null);
  const date = editedDate ?? signBy ?? getDefaultSignBy(now);
  const problem =
    createSignBySchema(now).safeParse(date).error?.issues[0]?.message;

  function applySignBy(value: Date | null): void {
    onChange(value);
    sheetProps.onClose();
  }

  const footer = (
    <>
      <Button
        label="Set deadline"
        isDisabled={problem !== undefined}
        onPress={() => applySignBy(date)}
      />
      {signBy && (
        <Button
          label="Remove deadline"
          variant="neutralText"
          onPress={() => applySignBy(null)}
        />
      )}
    </>
  );

  return (
    <BottomSheet
      {...sheetProps}
      title="Sign by"
      footer={footer}
      onClosed={() => setEditedDate(null)}
    >
      <AppText color="muted">
        Signers see the deadline and get up to two reminders. Their links still
        work after it.
      </AppText>
      <View
        role="radiogroup"
        aria-label="Quick choices"
        className="flex-row flex-wrap gap-x-2"
      >
        {listSignByChoices(now).map((choice) => (
          <Chip
            key={choice.label}
            role="radio"
            label={choice.label}
            isSelected={choice.date.getTime() === date.getTime()}
            onPress={() => setEditedDate(choice.date)}
          />
        ))}
      </View>
      <RowGroup>
        {PICKERS.map(({ mode, label }) => (
          <View
            key={mode}
            className="min-h-16 flex-row items-center justify-between gap-3"
          >
            <AppText aria-hidden variant="strong">
              {label}
            </AppText>
            <DateTimePicker
              mode={mode}
              label={label}
              value={date}
              onChange={setEditedDate}
            />
          </View>
        ))}
      </RowGroup>
      {problem && <FieldError message={problem} />}
    </BottomSheet>
  );
}
