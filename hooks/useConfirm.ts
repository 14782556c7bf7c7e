import { NavigationContext } from "expo-router/react-navigation";
import { use, useEffect, useId } from "react";

import { type Confirmation, ConfirmContext } from "@/context/ConfirmContext";

/** Returns the function that opens the confirmation sheet. Leaving the screen cancels it. */
export function useConfirm(): (confirmation: Confirmation) => void {
  const setRequest = use(ConfirmContext);
  if (!setRequest) throw new Error("useConfirm requires a ConfirmContext provider");
  const navigation = use(NavigationContext);
  const requesterId = useId();

  useEffect(() => {
    const cancelRequest = () =>
      setRequest((request) => (request?.requesterId === requesterId ? null : request));
    const removeListener = navigation?.addListener("blur", cancelRequest);
    return () => {
      removeListener?.();
      cancelRequest();
    };
  }, [navigation, requesterId, setRequest]);

  return (confirmation) => setRequest({ ...confirmation, requesterId });
}
