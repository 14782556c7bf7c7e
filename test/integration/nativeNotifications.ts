import { Platform } from "react-native";

const DEFAULT_ACTION_ID = "expo.modules.notifications.actions.DEFAULT";

function createInitialState() {
  return {
    permission: { granted: false, canAskAgain: true },
    isPromptAccepted: true,
    promptCount: 0,
    channelIds: new Set(),
    actionsByCategory: new Map(),
    pendingRequests: new Map(),
    presentedRequests: new Map(),
    lastResponse: null,
  };
}

function getFireDate({ type, timestamp, year, month, day, hour, minute, second }): Date {
  return type === "date"
    ? new Date(timestamp)
    : new Date(year, month - 1, day, hour, minute, second);
}

/** The native modules of expo-notifications. Their state outlives the app, as the system's does. */
export function createNativeNotifications() {
  const state = createInitialState();

  function validateTrigger(trigger) {
    const isSupported =
      Platform.OS === "ios" || (trigger.type === "date" && state.channelIds.has(trigger.channelId));
    if (!isSupported || getFireDate(trigger) <= new Date()) {
      throw new Error(`Invalid trigger: trigger=${JSON.stringify(trigger)}`);
    }
  }

  const modules = {
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: async () => state.permission,
      async requestPermissionsAsync() {
        state.promptCount += 1;
        state.permission = { granted: state.isPromptAccepted, canAskAgain: state.isPromptAccepted };
        return state.permission;
      },
    },
    ExpoNotificationChannelManager: {
      setNotificationChannelAsync: async (id) => state.channelIds.add(id),
    },
    ExpoNotificationChannelGroupManager: {},
    ExpoNotificationCategoriesModule: {
      setNotificationCategoryAsync: async (id, actions) => state.actionsByCategory.set(id, actions),
    },
    ExpoNotificationScheduler: {
      getAllScheduledNotificationsAsync: async () => [...state.pendingRequests.values()],
      cancelScheduledNotificationAsync: async (id) => state.pendingRequests.delete(id),
      async scheduleNotificationAsync(identifier, content, trigger) {
        validateTrigger(trigger);
        state.pendingRequests.set(identifier, { identifier, content, trigger });
        return identifier;
      },
    },
    ExpoNotificationPresenter: {
      getPresentedNotificationsAsync: async () =>
        Array.from(state.presentedRequests.values(), (request) => ({ request })),
      dismissNotificationAsync: async (id) => state.presentedRequests.delete(id),
    },
    ExpoNotificationsEmitter: {
      addListener() {},
      removeListeners() {},
      getLastNotificationResponse: () => state.lastResponse,
      clearLastNotificationResponse() {
        state.lastResponse = null;
      },
    },
  };

  function findRequest(title: string) {
    return [...state.pendingRequests.values()].find(({ content }) => content.title === title);
  }

  return {
    modules,
    state,
    resetState: () => Object.assign(state, createInitialState()),

    /** Returns when the pending notification with `title` fires, or undefined without one. */
    findFireDate(title: string): Date | undefined {
      const request = findRequest(title);
      return request && getFireDate(request.trigger);
    },

    /** Advances the clock to the notification with `title`, and taps it or its `buttonTitle`. */
    respondToNotification(title: string, buttonTitle?: string) {
      const request = findRequest(title);
      jest.setSystemTime(getFireDate(request.trigger));
      state.pendingRequests.delete(request.identifier);
      state.presentedRequests.set(request.identifier, request);

      const actions = state.actionsByCategory.get(request.content.categoryIdentifier);
      const actionIdentifier = buttonTitle
        ? actions.find((action) => action.buttonTitle === buttonTitle).identifier
        : DEFAULT_ACTION_ID;
      state.lastResponse = { actionIdentifier, notification: { date: Date.now(), request } };
    },
  };
}
