import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from "react";
import { CaptureContext } from "@/hooks/capture/useCaptureContext";
import { useCaptureUploads } from "@/hooks/capture/useCaptureUploads";
import { useAccount } from "@/hooks/queries/useAccount";
import { useDevice } from "@/hooks/useDevice";
import { useToast } from "@/hooks/useToast";
import type { Capture } from "@/services/capture/capture";
import { CaptureStore } from "@/services/capture/captureStore";

/** Holds the signed-in agent's captures and uploads them, whichever screen is open. */
export default function CaptureProvider({
  children,
}: PropsWithChildren): ReactElement {
  const device = useDevice();
  const showToast = useToast();
  const agentId = useAccount().data?.id;
  const [store, setStore] = useState<CaptureStore | null>(null);
  const [captures, setCaptures] = useState<Capture[]>([]);
  const uploads = useCaptureUploads(store, captures);

  useEffect(() => {
    if (!agentId) return;
    const agentStore = new CaptureStore(device, agentId, (storedCaptures) => {
      setStore(agentStore);
      setCaptures(storedCaptures);
    });
    agentStore.loadCaptures().catch(() => {
      setStore(agentStore);
      showToast({
        tone: "error",
        message: "Couldn’t open the photos saved on this phone.",
      });
    });
  }, [device, agentId, showToast]);

  return (
    <CaptureContext value={{ store, captures, ...uploads }}>
      {children}
    </CaptureContext>
  );
}
