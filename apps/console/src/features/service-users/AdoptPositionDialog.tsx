import { unwrapResponse } from "@homeround/api-client";
import { joinDetails } from "@homeround/formatting";
import { useQuery } from "@tanstack/react-query";
import { z } from "zod";

import { api } from "@/api/client";
import { FormDialog, RadioGroupField, useZodForm } from "@/components/form";
import { ListSkeleton, QueryContent } from "@/components/page";
import { Notice } from "@/components/ui";
import { useTimeFormat } from "@/hooks/useTimeFormat";

import { formatCoordinates } from "./coordinates";
import {
  createCheckInPositionsQuery,
  createPathParams,
  type ServiceUserDialogProps,
} from "./queries";

const positionSchema = z.object({
  visit_id: z.string("Choose a check-in"),
  expected_version: z.number(),
});

export function AdoptPositionDialog({ serviceUser, onClose }: ServiceUserDialogProps) {
  const { formatDateTime } = useTimeFormat();
  const query = useQuery(createCheckInPositionsQuery(serviceUser.id));
  const form = useZodForm(positionSchema, { expected_version: serviceUser.version });
  const params = createPathParams(serviceUser.id);
  const options = (query.data?.items ?? []).map((position) => ({
    value: position.visit_id,
    label: `${position.worker_name}, ${formatDateTime(position.check_in_at)}`,
    description: joinDetails(
      formatCoordinates(position),
      position.accuracy_m !== null && `accurate to ${Math.round(position.accuracy_m)} m`,
      position.distance_m !== null && `${position.distance_m} m from the pin at the time`,
    ),
  }));

  return (
    <FormDialog
      title="Use a check-in position"
      description="Choose one made at the front door. GPS check-ins are measured from it from now on."
      variant="wide"
      submitLabel="Use this position"
      successMessage="Coordinates saved"
      isSubmitDisabled={options.length === 0}
      form={form}
      save={(body) =>
        unwrapResponse(
          api.POST("/admin/service-users/{service_user_id}/adopt-position", { params, body }),
        )
      }
      onClose={onClose}
    >
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {() =>
          options.length > 0 ? (
            <RadioGroupField
              control={form.control}
              name="visit_id"
              label="Recent check-ins"
              options={options}
            />
          ) : (
            <Notice tone="muted">
              No check-in here has a position yet. Come back after a visit, or paste the coordinates
              in Edit details.
            </Notice>
          )
        }
      </QueryContent>
    </FormDialog>
  );
}
