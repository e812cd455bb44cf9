import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import CaptureProvider from "@/components/capture/CaptureProvider";
import { useSession } from "@/hooks/useSession";
import CaptureScreen from "@/screens/CaptureScreen";
import DocumentDetailScreen from "@/screens/DocumentDetailScreen";
import DocumentPagesScreen from "@/screens/DocumentPagesScreen";
import FieldReviewScreen from "@/screens/FieldReviewScreen";
import NewDocumentScreen from "@/screens/NewDocumentScreen";
import PartiesScreen from "@/screens/PartiesScreen";
import SignInScreen from "@/screens/SignInScreen";
import SignOnPhoneScreen from "@/screens/SignOnPhoneScreen";
import { navigationRef } from "./navigationRef";
import type { RootStackParamList } from "./routes";
import TabNavigator from "./TabNavigator";
import { navigationTheme } from "./theme";

const Stack = createNativeStackNavigator<RootStackParamList>();
const SCREEN_OPTIONS = { headerShown: false };

export type RootNavigatorProps = { onReady: () => void };

export default function RootNavigator({
  onReady,
}: RootNavigatorProps): ReactElement {
  const { state } = useSession();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={onReady}
    >
      {state.status === "signedIn" ? (
        <CaptureProvider>
          <SignedInStack />
        </CaptureProvider>
      ) : (
        <SignedOutStack />
      )}
    </NavigationContainer>
  );
}

function SignedOutStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}

function SignedInStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="NewDocument" component={NewDocumentScreen} />
      <Stack.Screen name="Parties" component={PartiesScreen} />
      <Stack.Screen name="DocumentDetail" component={DocumentDetailScreen} />
      {/* These screens use horizontal drags, which iOS 26 would take as a swipe back. */}
      <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
        <Stack.Screen name="Capture" component={CaptureScreen} />
        <Stack.Screen name="FieldReview" component={FieldReviewScreen} />
        <Stack.Screen name="DocumentPages" component={DocumentPagesScreen} />
      </Stack.Group>
      <Stack.Screen
        name="SignOnPhone"
        component={SignOnPhoneScreen}
        options={{ gestureEnabled: false }}
      />
    </Stack.Navigator>
  );
}
