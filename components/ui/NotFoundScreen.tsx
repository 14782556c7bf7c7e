import { dismissToHome } from "@/utils/navigation";

import { MessageScreen } from "./MessageScreen";

export function NotFoundScreen({ subject }: { subject: string }) {
  return (
    <MessageScreen
      icon="search"
      title={`${subject} not found`}
      body="It may have been deleted, or the link may be out of date."
      actionLabel="Back to Home"
      onAction={dismissToHome}
    />
  );
}
