import type { AdminApi } from "./admin-api";
import type { Phone } from "./phone";
import { createAssignedVisit } from "./visits";

/** Checks a worker in to a visit with one tablet due. */
export async function startMedicationVisit(admin: AdminApi, phone: Phone) {
  const scenario = await createAssignedVisit(admin);
  await admin.createMedication({
    service_user_id: scenario.serviceUser.id,
    name: "Metformin",
    strength: "500 mg",
    pockets_per_dose: 1,
  });
  await phone.signIn(scenario.worker);
  await phone.openVisit("Margaret Ellis");
  await phone.checkIn();
  return scenario;
}

/** By default the fake camera shows one more empty pocket than in the previous photo. */
export async function submitAfterPhoto(phone: Phone, scene?: string) {
  if (scene) await phone.callAdapter("photoCamera", "showScene", scene);
  await phone.pressButton("Take after photo");
  await phone.pressButton("Check pack");
}

export async function giveDoseWithPhotos(phone: Phone, afterScene?: string) {
  await phone.pressButton(/^Verify pack/);
  await phone.pressButton("Take before photo");
  await phone.pressButton(/^Given/);
  await submitAfterPhoto(phone, afterScene);
}
