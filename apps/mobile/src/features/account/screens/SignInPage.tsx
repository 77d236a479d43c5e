import { useState } from "react";
import { CodeStep } from "../components/CodeStep";
import { PhoneStep } from "../components/PhoneStep";
import type { SentCode } from "../services/account.service";

export function SignInPage() {
  const [typedPhone, setTypedPhone] = useState("");
  const [sent, setSent] = useState<SentCode>();
  return sent ? (
    <CodeStep sent={sent} onResent={setSent} onBack={() => setSent(undefined)} />
  ) : (
    <PhoneStep initialPhone={typedPhone} onTyped={setTypedPhone} onSent={setSent} />
  );
}
