import { act, renderHook } from "@testing-library/react-native";
import { Provider } from "react-redux";

import { useQuery } from "@/hooks/useQuery";
import { createStore } from "@/store/createStore";
import { loadHistory } from "@/store/history/thunks";
import { addReading } from "@/store/readings/thunks";
import { startApp } from "@/store/startup/thunks";
import { buildHumidor } from "@/test/support/builders";
import { createTestServices } from "@/test/support/createTestServices";
import { buildReadingInput } from "@/test/support/formInputs";
import { seedRepository } from "@/test/support/seedRepository";

it.each([
  ["study", 2],
  ["cabinet", 1],
])("after a write to %s, has run the study's query %i times", async (humidorId, expectedCount) => {
  const services = createTestServices();
  await seedRepository(services.repository, {
    humidors: [buildHumidor({ id: "study" }), buildHumidor({ id: "cabinet" })],
  });
  const store = createStore(services);
  await store.dispatch(startApp());
  const createQuery = jest.fn(() => loadHistory("readings", { humidorId: "study" }));
  renderHook(() => useQuery({ humidorId: "study" }, createQuery), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });

  await act(() => store.dispatch(addReading(humidorId, buildReadingInput())));

  expect(createQuery).toHaveBeenCalledTimes(expectedCount);
});
