import { NotFoundScreen } from "@/components/ui/NotFoundScreen";

export default function NotFoundRoute() {
  return <NotFoundScreen subject="Page" />;
}
