import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import PasswordOffer from "@/components/account/PasswordOffer";
import Screen from "@/components/common/Screen";
import DocumentList from "@/components/documents/DocumentList";
import DocumentListPlaceholder from "@/components/documents/DocumentListPlaceholder";
import DocumentsHeader from "@/components/documents/DocumentsHeader";
import { usePendingCaptures } from "@/hooks/capture/usePendingCaptures";
import { useDocumentFilters } from "@/hooks/documents/useDocumentFilters";
import { useDocumentsState } from "@/hooks/documents/useDocumentsState";
import type { RootNavigation } from "@/navigation/routes";

export default function DocumentsScreen(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const filters = useDocumentFilters();
  const state = useDocumentsState(filters.tab, filters.search);
  const captures = usePendingCaptures();
  const handleNew = (): void => navigation.navigate("NewDocument");

  return (
    <Screen
      hasTabBar
      isScrollable={false}
      header={
        <DocumentsHeader
          filters={filters}
          inProgressCount={state.inProgressCount}
          hasPendingCaptures={captures.length > 0}
          onNew={handleNew}
        />
      }
    >
      <DocumentList
        // A new list starts at the top.
        key={`${filters.tab}:${filters.search}`}
        state={state}
        captures={filters.tab === "drafts" && !filters.search ? captures : []}
        placeholder={
          <DocumentListPlaceholder
            state={state}
            filters={filters}
            onNew={handleNew}
          />
        }
      />
      <PasswordOffer />
    </Screen>
  );
}
