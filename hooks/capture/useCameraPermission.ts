import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useDevice } from "@/hooks/useDevice";
import type { CameraPermission } from "@/services/device/camera";

/** Asks on mount and is null until answered. Rechecks when the agent returns from the settings. */
export function useCameraPermission(): CameraPermission | null {
  const { camera } = useDevice();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    camera
      .requestPermission()
      .then(setPermission, () => setPermission("denied"));
  }, [camera]);

  useEffect(() => {
    if (permission !== "denied") return;
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void camera.getPermission().then(setPermission);
    });
    return () => subscription.remove();
  }, [camera, permission]);

  return permission;
}
