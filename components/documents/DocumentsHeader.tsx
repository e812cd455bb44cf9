import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import Button from "@/components/common/Button";
import IconButton from "@/components/common/IconButton";
import TabScreenHeader from "@/components/common/TabScreenHeader";
import type { DocumentFilters } from "@/hooks/documents/useDocumentFilters";
import DocumentTabs, { type TabBadges } from "./DocumentTabs";
import SearchBar from "./SearchBar";

export type DocumentsHeaderProps = TabBadges & {
  filters: DocumentFilters;
  onNew: () => void;
};

export default function DocumentsHeader({
  filters,
  onNew,
  ...badges
}: DocumentsHeaderProps): ReactElement {
  const { searchText, setSearchText } = filters;
  if (searchText !== null) {
    return (
      <SearchBar
        text={searchText}
        onChange={setSearchText}
        onClose={() => setSearchText(null)}
      />
    );
  }
  return (
    <>
      <TabScreenHeader title="Documents">
        <IconButton
          icon={Search}
          label="Search"
          onPress={() => setSearchText("")}
        />
        <Button label="New" icon={Plus} isCompact onPress={onNew} />
      </TabScreenHeader>
      <DocumentTabs
        selectedTab={filters.tab}
        {...badges}
        onSelect={filters.selectTab}
      />
    </>
  );
}
