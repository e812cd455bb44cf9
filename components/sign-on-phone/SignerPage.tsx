import CloudAlert from "lucide-react-native/icons/cloud-alert";
import { type ReactElement, useState } from "react";
import { ActivityIndicator, Platform, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { getErrorMessage } from "@/api/errors";
import Button from "@/components/common/Button";
import EmptyState from "@/components/common/EmptyState";
import { colors } from "@/constants/theme";
import type { SigningSessionMutation } from "@/hooks/sign-on-phone/useSigningSession";
import { useDevice } from "@/hooks/useDevice";

type PageLoad = { url: string; hasFailed: boolean };

export type SignerPageProps = { session: SigningSessionMutation };

/** The same web page that an emailed link opens. */
export default function SignerPage({ session }: SignerPageProps): ReactElement {
  const { WebView } = useDevice();
  const [lastLoad, setLastLoad] = useState<PageLoad | null>(null);
  const url = session.data?.url;
  const load = lastLoad?.url === url ? lastLoad : null;

  if (session.error || load?.hasFailed) {
    return (
      <EmptyState
        icon={CloudAlert}
        tone="error"
        title="Couldn’t open the document"
        message={
          session.error
            ? getErrorMessage(session.error)
            : "Check the connection and try again."
        }
      >
        <Button label="Try again" onPress={session.mutate} />
      </EmptyState>
    );
  }

  return (
    // WKWebView scrolls its focused input into view; Android's edge-to-edge window does not.
    <KeyboardAvoidingView
      automaticOffset
      enabled={Platform.OS === "android"}
      behavior="padding"
      style={{ flex: 1 }}
    >
      {url && (
        <WebView
          source={{ url }}
          title="Signing page"
          onLoad={() =>
            setLastLoad((current) =>
              current?.url === url ? current : { url, hasFailed: false },
            )
          }
          onError={() => setLastLoad({ url, hasFailed: true })}
        />
      )}
      {!load && (
        <View className="absolute inset-0 items-center justify-center bg-screen">
          <ActivityIndicator
            aria-label="Opening the document"
            size="large"
            color={colors.accent}
          />
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
