import { useState } from "react";
import { Bell, Calendar, FileText } from "react-feather";

import type { SessionStatus } from "@/api/session";
import { Logo } from "@/components/ui";

import { PasswordResetDialog } from "./PasswordResetDialog";
import { SignInForm } from "./SignInForm";

const HIGHLIGHTS = [
  { icon: Calendar, text: "Every worker's day on one live board" },
  { icon: Bell, text: "Late visits and flagged medicines as they happen" },
  { icon: FileText, text: "A full record of each visit, with who and when" },
];

export function SignInPage({ status }: { status: SessionStatus }) {
  const [resetEmail, setResetEmail] = useState<string | null>(null);
  return (
    <main className="grid min-h-dvh gap-gutter p-gutter lg:grid-cols-2">
      <title>Sign in · Homeround</title>
      <div className="m-auto w-full max-w-sm py-8">
        <Logo />
        <h1 className="mt-10 text-title font-bold tracking-tight">Sign in to the office</h1>
        <p className="mb-6 mt-1 text-muted">Care workers sign in on the Homeround phone app.</p>
        <SignInForm status={status} onForgotPassword={setResetEmail} />
        <p className="mt-6 text-center text-label text-muted">
          Need an account? Ask an administrator in your office.
        </p>
      </div>
      <div className="relative flex flex-col justify-end overflow-hidden rounded-sheet bg-solid p-12 text-on-solid max-lg:hidden">
        <svg
          aria-hidden
          viewBox="0 0 600 600"
          fill="none"
          stroke="currentColor"
          className="absolute -right-32 -top-44 w-[38rem] opacity-20"
        >
          <circle cx="300" cy="300" r="110" strokeWidth="2" />
          <circle cx="300" cy="300" r="195" strokeWidth="2" />
          <circle cx="300" cy="300" r="280" strokeWidth="2" />
          <path
            d="M222 378h0M105 300h0M333 492h0M58 440h0"
            strokeWidth="28"
            strokeLinecap="round"
          />
        </svg>
        <p className="max-w-md text-balance text-display font-bold tracking-tight">
          Know how every visit is going.
        </p>
        <ul className="mt-8 space-y-4 text-body">
          {HIGHLIGHTS.map((highlight) => (
            <li key={highlight.text} className="flex items-center gap-3">
              <span className="grid size-11 shrink-0 place-items-center rounded-control bg-on-solid/15">
                <highlight.icon aria-hidden size={20} />
              </span>
              {highlight.text}
            </li>
          ))}
        </ul>
      </div>
      {resetEmail !== null && (
        <PasswordResetDialog email={resetEmail} onClose={() => setResetEmail(null)} />
      )}
    </main>
  );
}
