import { type Schemas, unwrapResponse } from "@homeround/api-client";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useWatch, type Control } from "react-hook-form";
import { z } from "zod";

import { api } from "@/api/client";
import {
  allowEmpty,
  createNumberSchema,
  FieldRow,
  FormDialog,
  TextField,
  useZodForm,
} from "@/components/form";
import { DialogLoader } from "@/components/page";
import { Notice } from "@/components/ui";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import { formatCount } from "@/lib/text";

import type { WorkerDialogProps } from "./worker-dialogs";

type LeaveBalance = Schemas["LeaveBalanceResponse"];

const DAY_COUNT_MESSAGE = "Enter days, like 12 or 12.5";
const dayCountSchema = createNumberSchema(DAY_COUNT_MESSAGE, { min: 0, max: 366, step: 0.01 });

/** Only a year that has no balance and no leave may be left without an entitlement. */
const balanceSchema = z
  .object({
    year: z.number(),
    entitled_days: allowEmpty(dayCountSchema),
    taken_days: dayCountSchema,
    booked_days: dayCountSchema,
    expected_version: z.number(),
  })
  .refine(
    ({ entitled_days, taken_days, booked_days, expected_version }) =>
      entitled_days !== null || (expected_version === 0 && taken_days + booked_days === 0),
    { path: ["entitled_days"], error: DAY_COUNT_MESSAGE },
  );
const leaveSchema = z.object({ balances: z.array(balanceSchema) });

const DAY_COUNT_FIELDS = [
  { name: "entitled_days", label: "Entitled" },
  { name: "taken_days", label: "Taken" },
  { name: "booked_days", label: "Booked" },
] as const;

function RemainingDays({ balance }: { balance: z.output<typeof balanceSchema> }) {
  if (balance.entitled_days === null) return null;
  const remainingDays = balance.entitled_days - balance.taken_days - balance.booked_days;
  const dayCount = formatCount(Math.abs(remainingDays), "day");
  return remainingDays < 0 ? (
    <Notice tone="warning" title={`${dayCount} over their entitlement`} />
  ) : (
    <Notice tone="primary" title={`${dayCount} remaining`} />
  );
}

interface BalanceFieldsProps {
  control: Control<z.input<typeof leaveSchema>, unknown, unknown>;
  index: number;
}

function BalanceFields({ control, index }: BalanceFieldsProps) {
  const values = useWatch({ control, name: `balances.${index}` });
  const balance = balanceSchema.safeParse(values).data;
  return (
    <fieldset className="flex min-w-0 flex-col gap-3">
      <legend className="mb-2 text-body font-semibold">{values.year}</legend>
      <FieldRow>
        {DAY_COUNT_FIELDS.map(({ name, label }) => (
          <TextField
            key={name}
            control={control}
            name={`balances.${index}.${name}`}
            label={label}
            inputMode="decimal"
          />
        ))}
      </FieldRow>
      {balance && <RemainingDays balance={balance} />}
    </fieldset>
  );
}

function LeaveForm({
  worker,
  balances,
  onClose,
}: WorkerDialogProps & { balances: LeaveBalance[] }) {
  const currentYear = Number(useTimeFormat().today.slice(0, 4));
  // Changes are found against the balances that the form was opened with.
  const [initialBalances] = useState(() => new Map(balances.map((item) => [item.year, item])));
  const years = [currentYear, currentYear + 1];
  const form = useZodForm(leaveSchema, {
    balances: years.map((year) => {
      const balance = initialBalances.get(year);
      return {
        year,
        entitled_days: String(balance?.entitled_days ?? ""),
        taken_days: String(balance?.taken_days ?? 0),
        booked_days: String(balance?.booked_days ?? 0),
        expected_version: balance?.version ?? 0,
      };
    }),
  });

  async function saveChangedBalances(values: z.output<typeof leaveSchema>) {
    for (const { year, entitled_days, ...otherValues } of values.balances) {
      if (entitled_days === null) continue;
      const body = { entitled_days, ...otherValues };
      const initialBalance = initialBalances.get(year);
      if (DAY_COUNT_FIELDS.every(({ name }) => body[name] === initialBalance?.[name])) continue;
      const params = { path: { worker_id: worker.id, year } };
      await unwrapResponse(
        api.PUT("/admin/workers/{worker_id}/leave-balances/{year}", { params, body }),
      );
    }
  }

  return (
    <FormDialog
      title="Annual leave"
      description={`In days. ${worker.full_name} sees the current year in the app.`}
      submitLabel="Save"
      successMessage="Leave saved"
      form={form}
      save={saveChangedBalances}
      onClose={onClose}
    >
      {years.map((year, index) => (
        <BalanceFields key={year} control={form.control} index={index} />
      ))}
    </FormDialog>
  );
}

export function LeaveBalanceDialog({ worker, onClose }: WorkerDialogProps) {
  const params = { path: { worker_id: worker.id } };
  const query = useQuery({
    queryKey: ["leave-balances", worker.id],
    queryFn: () => unwrapResponse(api.GET("/admin/workers/{worker_id}/leave-balances", { params })),
    gcTime: 0,
  });
  return (
    <DialogLoader title="Annual leave" query={query} onClose={onClose}>
      {({ items }) => <LeaveForm worker={worker} balances={items} onClose={onClose} />}
    </DialogLoader>
  );
}
