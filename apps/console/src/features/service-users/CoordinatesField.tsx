import { type FieldValues, useWatch } from "react-hook-form";

import { type FieldProps, TextField } from "@/components/form";
import { Notice } from "@/components/ui";

import { formatCoordinates, isInUnitedKingdomBounds, parseCoordinates } from "./coordinates";

export function CoordinatesField<Values extends FieldValues>({
  control,
  name,
}: Pick<FieldProps<Values>, "control" | "name">) {
  const coordinates = parseCoordinates(useWatch({ control, name }));
  return (
    <>
      <TextField
        control={control}
        name={name}
        label="Coordinates"
        hint="Needed for GPS check-in. In a maps website, right-click the front door, copy the numbers and paste them here."
        isOptional
      />
      {coordinates && !isInUnitedKingdomBounds(coordinates) && (
        <Notice role="status" tone="warning">
          {formatCoordinates(coordinates)} is outside the UK. Check that the two numbers are the
          right way round.
        </Notice>
      )}
    </>
  );
}
