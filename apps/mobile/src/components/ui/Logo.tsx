import logoImage from "@homeround/theme/assets/logo.png";
import { Image } from "react-native";

/** The decorative Homeround mark; the adjacent text carries the name. */
export function Logo({ size = 56 }: { size?: number }) {
  return <Image source={logoImage} style={{ width: size, height: size }} aria-hidden />;
}
