import interBold from "@homeround/theme/assets/fonts/Inter-Bold.ttf";
import interRegular from "@homeround/theme/assets/fonts/Inter-Regular.ttf";
import interSemiBold from "@homeround/theme/assets/fonts/Inter-SemiBold.ttf";

/** Font files for `useFonts`, keyed by the family names of the Tailwind preset. */
export const fontAssets = {
  "Inter-Regular": interRegular,
  "Inter-SemiBold": interSemiBold,
  "Inter-Bold": interBold,
};
