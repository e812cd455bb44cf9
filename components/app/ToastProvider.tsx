import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from "react";
import Toast from "@/components/common/Toast";
import { ToastContext, type ToastOptions } from "@/hooks/useToast";

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 6_000;

export default function ToastProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);

  useEffect(() => {
    if (!toast) return;
    const duration =
      toast.action || toast.tone === "error"
        ? LONG_DURATION_MS
        : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}
