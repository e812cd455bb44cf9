import { waitFor } from "@testing-library/react-native";
import { navigationRef } from "@/navigation/navigationRef";

export async function waitForRoute(name: string, params?: object) {
  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name,
      ...(params && { params }),
    }),
  );
}
