import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useDevice } from "@/hooks/useDevice";
import { useToast } from "@/hooks/useToast";
import { isSigningOnPhone, navigationRef } from "@/navigation/navigationRef";
import type { RootNavigation } from "@/navigation/routes";
import type { LocalFile } from "@/services/device/files";

/** Opens New document with the PDFs that another app shared. Call it from a signed-in screen. */
export function useIncomingShare(): void {
  const { incomingShare } = useDevice();
  const navigation = useNavigation<RootNavigation>();
  const showToast = useToast();

  useEffect(() => {
    const pendingFiles: LocalFile[] = [];

    function openPendingFiles(): void {
      if (pendingFiles.length === 0 || isSigningOnPhone()) return;
      navigation.navigate("NewDocument", {
        sharedFiles: pendingFiles.splice(0),
      });
    }

    const removeStateListener = navigationRef.addListener(
      "state",
      openPendingFiles,
    );
    const unsubscribe = incomingShare.subscribe((files) => {
      if (files.length === 0) {
        showToast({
          tone: "error",
          message: "Couldn’t open that file. Curbsign takes PDFs only.",
        });
      }
      pendingFiles.push(...files);
      openPendingFiles();
    });
    return () => {
      removeStateListener();
      unsubscribe();
    };
  }, [incomingShare, navigation, showToast]);
}
