import { accountLimits, type Credentials } from "@orbit/contract/api/accounts";
import { firstCharacters } from "@orbit/contract/text";
import { auth } from "@/data/session";
import { deviceName } from "@/device/device-name";
import { rememberOwnNumber } from "@/features/accounts/own-number";
import { deviceVerifier } from "@/features/accounts/verifier";
import { heldInvitation, holdInvitation } from "@/features/invitations/held-invitation";

/** Signs in, and hands the server the invitation that brought the person here. */
export async function signIn(credentials: Credentials): Promise<void> {
  await auth.signIn({
    verifier: await deviceVerifier(),
    ...credentials,
    deviceName: firstCharacters(deviceName() ?? "", accountLimits.deviceName) || undefined,
    invitation: await heldInvitation(),
  });
  await holdInvitation(undefined);
  if ("phone" in credentials) await rememberOwnNumber(credentials.phone);
}
