import { unwrapResponse } from "@homeround/api-client";
import { z } from "zod";

import { api } from "@/api/client";
import { createNumberSchema, FieldRow, FormDialog, TextField, useZodForm } from "@/components/form";
import { Notice } from "@/components/ui";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import { formatCount } from "@/lib/text";

import type { WorkerDialogProps } from "./worker-dialogs";

const dayCountSchema = createNumberSchema("Enter days, like 12 or 12.5", {
  min: 0,
  max: 366,
  step: 0.01,
});

const leaveBalanceSchema = z.object({
  entitled_days: dayCountSchema,
  taken_days: dayCountSchema,
  booked_days: dayCountSchema,
  expected_version: z.number().optional(),
});

function RemainingDays({ balance }: { balance: z.output<typeof leaveBalanceSchema> }) {
  const remainingDays = balance.entitled_days - balance.taken_days - balance.booked_days;
  const dayCount = formatCount(Math.abs(remainingDays), "day");
  return remainingDays < 0 ? (
    <Notice tone="warning" title={`${dayCount} over their entitlement`} />
  ) : (
    <Notice tone="primary" title={`${dayCount} remaining`} />
  );
}

export function LeaveBalanceDialog({ worker, onClose }: WorkerDialogProps) {
  const year = Number(useTimeFormat().today.slice(0, 4));
  const balance = worker.leave_balance;
  const form = useZodForm(leaveBalanceSchema, {
    entitled_days: String(balance?.entitled_days ?? ""),
    taken_days: String(balance?.taken_days ?? 0),
    booked_days: String(balance?.booked_days ?? 0),
    expected_version: balance?.version,
  });
  const enteredBalance = leaveBalanceSchema.safeParse(form.watch()).data;
  const params = { path: { worker_id: worker.id, year } };

  return (
    <FormDialog
      title={`Annual leave for ${year}`}
      description={`In days. ${worker.full_name} sees this in the app.`}
      submitLabel="Save"
      successMessage="Leave saved"
      form={form}
      save={(body) =>
        unwrapResponse(
          api.PUT("/admin/workers/{worker_id}/leave-balances/{year}", { params, body }),
        )
      }
      onClose={onClose}
    >
      <FieldRow>
        <TextField
          control={form.control}
          name="entitled_days"
          label="Entitled"
          inputMode="decimal"
        />
        <TextField control={form.control} name="taken_days" label="Taken" inputMode="decimal" />
        <TextField control={form.control} name="booked_days" label="Booked" inputMode="decimal" />
      </FieldRow>
      {enteredBalance && <RemainingDays balance={enteredBalance} />}
    </FormDialog>
  );
}
