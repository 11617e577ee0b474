import { unwrapResponse } from "@homeround/api-client";
import { queryOptions, useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { z } from "zod";

import { publicApi } from "@/api/transport";
import { emailSchema, FormDialog, TextField, useZodForm } from "@/components/form";
import { Button, Dialog, DialogFooter } from "@/components/ui";

const authOptionsQuery = queryOptions({
  queryKey: ["auth-options"],
  queryFn: () => unwrapResponse(publicApi.GET("/auth/options")),
});

const passwordResetSchema = z.object({ email: emailSchema });

const NO_MAIL_MESSAGE = {
  title: "Ask for a new password link",
  description:
    "Your office's Homeround doesn't send email. Another administrator can make you a link from the Workers page.",
};

const SENT_MESSAGE = {
  title: "Check your email",
  description: "If that address has an account, a link to choose a new password is on its way.",
};

export function PasswordResetDialog({ email, onClose }: { email: string; onClose: () => void }) {
  const queryClient = useQueryClient();
  const hasNoMail = useQuery(authOptionsQuery).data?.is_mail_configured === false;
  const form = useZodForm(passwordResetSchema, { email });
  const [isRequested, setIsRequested] = useState(false);

  async function requestPasswordReset(body: z.output<typeof passwordResetSchema>) {
    await queryClient.ensureQueryData(authOptionsQuery);
    await unwrapResponse(publicApi.POST("/auth/request-password-reset", { body }));
  }

  if (hasNoMail || isRequested) {
    return (
      <Dialog {...(hasNoMail ? NO_MAIL_MESSAGE : SENT_MESSAGE)} onClose={onClose}>
        <DialogFooter>
          <Button onClick={onClose}>Back to sign in</Button>
        </DialogFooter>
      </Dialog>
    );
  }
  return (
    <FormDialog
      title="Forgot your password?"
      description="We'll email you a link to choose a new one."
      submitLabel="Send link"
      form={form}
      save={requestPasswordReset}
      onSaved={() => setIsRequested(true)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="email"
        label="Email address"
        type="email"
        autoComplete="username"
      />
    </FormDialog>
  );
}
