import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "../../../components/feedback";
import { Button } from "../../../components/ui";
import { hostedLogin } from "../services/hostedLogin";

export function HostedLoginButton() {
  const { t } = useTranslation("account");
  const { mutate, isPending } = useMutation({
    mutationFn: (step: "open" | "resume") => hostedLogin[step](),
    onError: toast.failure,
  });
  useEffect(() => mutate("resume"), [mutate]);

  if (!hostedLogin.available) return null;
  return (
    <Button variant="outlined" label={t("hostedLogin")} needsNetwork busy={isPending} onPress={() => mutate("open")} />
  );
}
