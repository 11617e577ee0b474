import { hasErrorCode, NetworkError, unwrapResponse } from "@homeround/api-client";
import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import type { TFunction } from "i18next";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { useRuntime } from "@/contexts/RuntimeContext";

import { useSession } from "./useSession";

const EXPLAINED_ERROR_CODES = ["invalid_credentials", "account_disabled", "rate_limited"] as const;

function describeAuthError(t: TFunction, error: unknown): string {
  if (error instanceof NetworkError) return t("auth.errors.offline");
  const code = EXPLAINED_ERROR_CODES.find((candidate) => hasErrorCode(error, candidate));
  return t(`auth.errors.${code ?? "unknown"}`);
}

function createEmailSchema(t: TFunction) {
  return z
    .string()
    .trim()
    .regex(/^\S+@\S+$/, t("auth.errors.emailRequired"));
}

export function useSignInForm() {
  const { t } = useTranslation();
  const { signIn } = useSession();
  const schema = z.object({
    email: createEmailSchema(t),
    password: z.string().min(1, t("auth.errors.passwordRequired")),
  });
  const form = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: { email: "", password: "" },
  });
  const submit = form.handleSubmit(async ({ email, password }) => {
    try {
      await signIn(email, password);
    } catch (error) {
      form.setError("root", { message: describeAuthError(t, error) });
    }
  });
  return { form, submit };
}

export function usePasswordResetForm(defaultEmail: string) {
  const { t } = useTranslation();
  const { publicApi } = useRuntime();
  const form = useForm({
    resolver: standardSchemaResolver(z.object({ email: createEmailSchema(t) })),
    defaultValues: { email: defaultEmail },
  });
  const submit = form.handleSubmit(async (body) => {
    try {
      const reply = await unwrapResponse(publicApi.POST("/auth/request-password-reset", { body }));
      if (!reply.is_mail_configured) form.setError("root", { message: t("auth.errors.noMail") });
    } catch (error) {
      form.setError("root", { message: describeAuthError(t, error) });
    }
  });
  return { form, submit };
}
