import { type ReactElement, useState } from "react";
import CodeStep from "@/components/sign-in/CodeStep";
import CredentialsStep from "@/components/sign-in/CredentialsStep";
import { useCredentialsForm } from "@/hooks/sign-in/useCredentialsForm";

export default function SignInScreen(): ReactElement {
  const [codeEmail, setCodeEmail] = useState<string | null>(null);
  const form = useCredentialsForm(setCodeEmail);

  if (!codeEmail) return <CredentialsStep form={form} />;
  return (
    <CodeStep
      email={codeEmail}
      shouldOfferPassword={form.isUsingPassword}
      onBack={() => setCodeEmail(null)}
    />
  );
}
