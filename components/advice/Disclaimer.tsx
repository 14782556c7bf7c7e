import { AppText } from "@/components/ui/AppText";

export function Disclaimer() {
  return (
    <AppText variant="caption" color="textMuted" isCentered>
      This advice comes from practice. Always follow your humidor maker’s instructions.
    </AppText>
  );
}
