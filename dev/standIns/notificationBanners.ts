import "./notificationBanners.css";
import {
  ACTION_LABELS,
  CATEGORY_ACTIONS,
  type PlannedNotification,
} from "@/domain/reminders/notifications";
import type { NotificationResponse } from "@/services/types";

const MAX_BANNER_COUNT = 3;

interface BannerStack {
  showBanner(notification: PlannedNotification): void;
  removeBanners(predicate: (notification: PlannedNotification) => boolean): void;
}

/** Renders delivered notifications outside the app's React tree, as an operating system does. */
export function createBannerStack(
  onResponse: (response: NotificationResponse) => void,
): BannerStack {
  const banners = new Map<PlannedNotification, HTMLElement>();
  const container = createElement("div", "banner-stack");
  container.setAttribute("aria-live", "polite");
  document.body.append(container);

  function removeBanner(notification: PlannedNotification): void {
    banners.get(notification)?.remove();
    banners.delete(notification);
  }

  function removeBanners(predicate: (notification: PlannedNotification) => boolean): void {
    [...banners.keys()].filter(predicate).forEach(removeBanner);
  }

  function showBanner(notification: PlannedNotification): void {
    const banner = createBanner(notification, {
      onClose: () => removeBanner(notification),
      onAction: (action) => {
        removeBanner(notification);
        onResponse({ action, target: notification.target });
      },
    });

    removeBanners(({ id }) => id === notification.id);
    banners.set(notification, banner);
    container.prepend(banner);
    [...banners.keys()].slice(0, -MAX_BANNER_COUNT).forEach(removeBanner);
  }

  return { showBanner, removeBanners };
}

interface BannerHandlers {
  onAction: (action: NotificationResponse["action"]) => void;
  onClose: () => void;
}

function createBanner(
  { title, body, category }: PlannedNotification,
  { onAction, onClose }: BannerHandlers,
): HTMLElement {
  const banner = createElement("div", "banner");
  banner.setAttribute("role", "group");
  banner.setAttribute("aria-label", "Notification");
  // A CSS animation times the banner, because it runs in real time when a test controls the clock.
  banner.addEventListener("animationend", onClose);

  const openButton = createElement("button", "banner-content");
  openButton.append(
    createElement("span", "banner-icon"),
    createElement("span", "banner-title", title),
    createElement("span", "banner-body", body),
  );
  openButton.addEventListener("click", () => onAction("open"));

  const closeButton = createElement("button", "banner-close", "×");
  closeButton.setAttribute("aria-label", "Close notification");
  closeButton.addEventListener("click", onClose);
  banner.append(openButton, closeButton);

  if (!category) return banner;

  const actionRow = createElement("div", "banner-actions");
  for (const action of CATEGORY_ACTIONS[category]) {
    const button = createElement("button", "banner-action", ACTION_LABELS[action]);
    button.addEventListener("click", () => onAction(action));
    actionRow.append(button);
  }
  banner.append(actionRow);
  return banner;
}

function createElement(tagName: string, className: string, text = ""): HTMLElement {
  const element = document.createElement(tagName);
  element.className = className;
  element.textContent = text;
  return element;
}
