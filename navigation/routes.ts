import type { NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { LocalFile } from "@/services/device/files";
import type { SignerRole } from "@/services/roles";

export type TabParamList = {
  Documents: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NewDocument: { sharedFiles?: LocalFile[] } | undefined;
  Capture: { title?: string; documentId?: string; captureId?: string };
  FieldReview: {
    documentId: string;
    focusFieldId?: string;
    addSignatureFor?: SignerRole;
  };
  Parties: { documentId: string };
  DocumentDetail: { documentId: string };
  DocumentPages: { documentId: string };
  SignOnPhone: { documentId: string; partyId: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;
