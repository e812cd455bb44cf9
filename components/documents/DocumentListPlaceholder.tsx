import BadgeCheck from "lucide-react-native/icons/badge-check";
import FilePenLine from "lucide-react-native/icons/file-pen-line";
import FileText from "lucide-react-native/icons/file-text";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import Send from "lucide-react-native/icons/send";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { DocumentTab } from "@/api/endpoints/documents";
import Button from "@/components/common/Button";
import EmptyState, {
  type EmptyStateProps,
} from "@/components/common/EmptyState";
import ErrorState from "@/components/common/ErrorState";
import type { DocumentFilters } from "@/hooks/documents/useDocumentFilters";
import type { DocumentsState } from "@/hooks/documents/useDocumentsState";
import DocumentRowSkeleton from "./DocumentRowSkeleton";

const EMPTY_ACCOUNT: EmptyStateProps = {
  icon: FilePenLine,
  title: "No documents yet",
  message:
    "Choose a PDF or photograph a form. Curbsign finds where everyone signs.",
};

const EMPTY_TABS: Record<DocumentTab, EmptyStateProps> = {
  inProgress: {
    icon: Send,
    title: "Nothing out for signing",
    message: "Send a document and follow each signature here.",
  },
  completed: {
    icon: BadgeCheck,
    title: "Nothing completed yet",
    message: "Once everyone has signed, the sealed PDF is kept here.",
  },
  drafts: {
    icon: FileText,
    title: "No drafts",
    message: "A document that you start and don’t send waits here.",
  },
};

export type DocumentListPlaceholderProps = {
  state: DocumentsState;
  filters: DocumentFilters;
  onNew: () => void;
};

export default function DocumentListPlaceholder({
  state,
  filters,
  onNew,
}: DocumentListPlaceholderProps): ReactElement {
  if (state.isLoading) {
    return (
      <View accessible role="progressbar" aria-label="Loading documents">
        <DocumentRowSkeleton />
        <DocumentRowSkeleton />
        <DocumentRowSkeleton />
      </View>
    );
  }
  if (!state.documents) {
    return (
      <ErrorState
        title="Couldn’t load documents"
        error={state.error}
        onRetry={state.retry}
      />
    );
  }
  if (filters.search) {
    return (
      // The wrapper keeps the message at the top, clear of the keyboard.
      <View>
        <EmptyState
          icon={SearchX}
          tone="muted"
          title="No matches"
          message={`No title, name or email matches “${filters.search}”. Try fewer words.`}
        />
      </View>
    );
  }
  return (
    <EmptyState
      {...(state.isAccountEmpty ? EMPTY_ACCOUNT : EMPTY_TABS[filters.tab])}
    >
      <Button label="New document" icon={Plus} onPress={onNew} />
    </EmptyState>
  );
}
