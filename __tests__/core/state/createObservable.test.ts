import { createObservable } from "../../../src/core/state/createObservable";

it("notifies a listener only of a different value", () => {
  const observable = createObservable(1);
  const listener = jest.fn();
  observable.subscribe(listener);
  observable.setValue(1);
  observable.setValue(2);
  expect(listener.mock.calls).toEqual([[2]]);
});

it("does not notify an unsubscribed listener", () => {
  const observable = createObservable(1);
  const listener = jest.fn();
  const unsubscribe = observable.subscribe(listener);
  unsubscribe();
  observable.setValue(2);
  expect(listener).not.toHaveBeenCalled();
});
