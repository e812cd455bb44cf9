import { createContext } from "react";
import { useRequiredContext } from "./useRequiredContext";

export type ToastOptions = {
  message: string;
  tone?: "success" | "error";
  action?: { label: string; onPress: () => void };
};

type ShowToast = (options: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** A toast is drawn under an open sheet, so a sheet shows its errors inline. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, "ToastContext");
}
