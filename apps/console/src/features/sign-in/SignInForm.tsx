import { useMutation } from "@tanstack/react-query";
import { z } from "zod";

import { type SessionStatus, signIn } from "@/api/session";
import { emailSchema, SaveError, TextField, useZodForm } from "@/components/form";
import { Button, Notice } from "@/components/ui";

const SESSION_END_MESSAGES: Partial<Record<SessionStatus, string>> = {
  expired: "You have been signed out. Sign in again to carry on.",
  disabled: "Your account has been disabled. Ask an administrator in your office.",
};

const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, "Enter your password"),
});

interface SignInFormProps {
  status: SessionStatus;
  onForgotPassword: (email: string) => void;
}

export function SignInForm({ status, onForgotPassword }: SignInFormProps) {
  const form = useZodForm(signInSchema, { email: "", password: "" });
  const mutation = useMutation({ mutationFn: signIn });
  const sessionEndMessage = SESSION_END_MESSAGES[status];

  return (
    <form
      noValidate
      onSubmit={form.handleSubmit((values) => mutation.mutate(values))}
      className="flex flex-col gap-4"
    >
      {sessionEndMessage && mutation.isIdle && (
        <Notice role="status" tone="warning">
          {sessionEndMessage}
        </Notice>
      )}
      <TextField
        control={form.control}
        name="email"
        label="Email address"
        type="email"
        autoComplete="username"
      />
      <TextField
        control={form.control}
        name="password"
        label="Password"
        type="password"
        autoComplete="current-password"
      />
      <SaveError error={mutation.error} />
      <Button type="submit" isLoading={mutation.isPending} className="mt-2">
        Sign in
      </Button>
      <Button
        variant="ghost"
        size="small"
        className="self-center"
        onClick={() => onForgotPassword(form.getValues("email"))}
      >
        Forgot password?
      </Button>
    </form>
  );
}
