import { useNavigation } from "@react-navigation/native";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Document, DocumentFile } from "@/api/generated/types.gen";
import AppText from "@/components/common/AppText";
import MenuRow from "@/components/common/MenuRow";
import RowGroup from "@/components/common/RowGroup";
import type { RootNavigation } from "@/navigation/routes";
import { countSignedParties } from "@/services/documents/status";
import { formatCount } from "@/services/formatCount";

export type PagesSectionProps = { document: Document };

function formatPageRange({ firstPage, pageCount }: DocumentFile): string {
  return pageCount === 1
    ? `Page ${firstPage}`
    : `Pages ${firstPage}–${firstPage + pageCount - 1}`;
}

function describePages({ status, parties, pageCount }: Document): string {
  if (status === "completed") return "With every signature";
  return countSignedParties(parties) > 0
    ? "With the signatures so far"
    : formatCount(pageCount, "page");
}

export default function PagesSection({
  document,
}: PagesSectionProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  return (
    <RowGroup>
      <MenuRow
        icon={FileText}
        label="View pages"
        description={describePages(document)}
        onPress={() =>
          navigation.navigate("DocumentPages", { documentId: document.id })
        }
      />
      {document.files.length > 1 && (
        <View className="gap-2 py-3">
          {document.files.map((file) => (
            <View key={file.firstPage} className="flex-row gap-3">
              <AppText
                variant="secondary"
                color="text"
                numberOfLines={1}
                className="flex-1"
              >
                {file.name}
              </AppText>
              <AppText variant="secondary">{formatPageRange(file)}</AppText>
            </View>
          ))}
        </View>
      )}
    </RowGroup>
  );
}
