import { createContext, type Dispatch, type SetStateAction } from "react";

import type { IconName } from "@/styles/icons";

export interface Confirmation {
  title: string;
  /** Describes the consequences. */
  body: string;
  icon?: IconName;
  confirmLabel?: string;
  cancelLabel?: string;
  /** Confirms by a long press, which no sequence of taps can trigger. */
  requiresHold?: boolean;
  /** Replaces the buttons while `onConfirm` runs. */
  progressLabel?: string;
  /** Completes "Could not …". */
  actionName: string;
  successMessage?: string;
  /** The sheet closes when this resolves, and stays open with a toast when it rejects. */
  onConfirm: () => Promise<unknown> | void;
}

export interface ConfirmationRequest extends Confirmation {
  requesterId: string;
}

export const ConfirmContext = createContext<Dispatch<
  SetStateAction<ConfirmationRequest | null>
> | null>(null);
