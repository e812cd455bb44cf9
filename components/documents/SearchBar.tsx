import ArrowLeft from "lucide-react-native/icons/arrow-left";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";
import IconButton from "@/components/common/IconButton";
import TextField from "@/components/common/TextField";
import { MAX_TITLE_LENGTH } from "@/constants/limits";

export type SearchBarProps = {
  text: string;
  onChange: (text: string) => void;
  onClose: () => void;
};

export default function SearchBar({
  text,
  onChange,
  onClose,
}: SearchBarProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5 px-4 py-2.5">
      <IconButton icon={ArrowLeft} label="Close search" onPress={onClose} />
      <TextField
        label="Search documents"
        isLabelHidden
        placeholder="Title, name or email"
        value={text}
        onChangeText={onChange}
        maxLength={MAX_TITLE_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="flex-1"
        accessory={
          text !== "" && (
            <IconButton
              variant="plain"
              icon={X}
              label="Clear search"
              onPress={() => onChange("")}
            />
          )
        }
      />
    </View>
  );
}
