import { ApiError, hasErrorCode, NetworkError, unwrapResponse } from "@homeround/api-client";
import { countCodePoints } from "@homeround/formatting";
import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import type { TFunction } from "i18next";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { useWorkerScope } from "@/contexts/RuntimeContext";
import { queryKeys } from "@/services/query-keys";

import { useCurrentWorker } from "./useCurrentWorker";

export const MIN_PASSWORD_LENGTH = 10;

function describeSaveError(t: TFunction, error: unknown): string {
  if (error instanceof NetworkError) return t("profile.errors.offline");
  if (hasErrorCode(error, "rate_limited")) return t("auth.errors.rate_limited");
  return t("profile.errors.unknown");
}

function isFieldInvalid(error: unknown, fieldName: string): boolean {
  if (!(error instanceof ApiError)) return false;
  const { errors = [] } = error.details as { errors?: { field: string }[] };
  return errors.some(({ field }) => field === fieldName);
}

/** The server alone validates these fields, since it holds each country's numbering rules. */
export function useContactDetailsForm(onSaved: () => void) {
  const { t } = useTranslation();
  const { api, cache, queryClient } = useWorkerScope();
  const { phone, emergency_contact } = useCurrentWorker();
  const form = useForm({
    defaultValues: { phone: phone ?? "", emergency_contact: emergency_contact ?? "" },
  });

  const submit = form.handleSubmit(async (body) => {
    try {
      const worker = await unwrapResponse(api.PATCH("/me", { body }));
      await queryClient.cancelQueries({ queryKey: queryKeys.me });
      cache.setData(queryKeys.me, worker);
      onSaved();
    } catch (error) {
      const fieldName = (["phone", "emergency_contact"] as const).find((name) =>
        isFieldInvalid(error, name),
      );
      if (fieldName) form.setError(fieldName, { message: t(`profile.errors.${fieldName}`) });
      else form.setError("root", { message: describeSaveError(t, error) });
    }
  });
  return { form, submit };
}

export function useChangePasswordForm(onSaved: () => void) {
  const { t } = useTranslation();
  const { api } = useWorkerScope();
  const tooShortMessage = t("profile.errors.passwordTooShort", { count: MIN_PASSWORD_LENGTH });
  const schema = z.object({
    current_password: z.string().min(1, t("profile.errors.passwordRequired")),
    new_password: z
      .string()
      .refine((text) => countCodePoints(text) >= MIN_PASSWORD_LENGTH, tooShortMessage),
  });
  const form = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: { current_password: "", new_password: "" },
  });

  const submit = form.handleSubmit(async (body) => {
    try {
      await unwrapResponse(api.POST("/auth/change-password", { body }));
      onSaved();
    } catch (error) {
      if (hasErrorCode(error, "incorrect_password")) {
        form.setError("current_password", { message: t("profile.errors.incorrect_password") });
      } else if (isFieldInvalid(error, "new_password")) {
        form.setError("new_password", { message: t("profile.errors.passwordTooLong") });
      } else {
        form.setError("root", { message: describeSaveError(t, error) });
      }
    }
  });
  return { form, submit };
}
