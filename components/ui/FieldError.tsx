import { useAnnouncement } from "@/hooks/useAnnouncement";

import { AppText } from "./AppText";

export function FieldError({ message, isCentered }: { message?: string; isCentered?: boolean }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="captionStrong" color="danger" isCentered={isCentered}>
      {message}
    </AppText>
  );
}
