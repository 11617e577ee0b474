import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { type EventSocket, openEventStream } from "./event-stream";

class FakeSocket implements EventSocket {
  send = vi.fn();
  close = vi.fn(() => this.emit("close", { code: 1000 }));
  private listeners = new Map<string, (event: object) => void>();

  addEventListener(type: string, listener: (event: object) => void) {
    this.listeners.set(type, listener);
  }

  emit(type: string, event = {}) {
    this.listeners.get(type)?.(event);
  }
}

function openTestStream() {
  let accessToken = "first-token";
  let socket = new FakeSocket();
  const options = {
    baseUrl: "https://care.example",
    createSocket: vi.fn(() => (socket = new FakeSocket())),
    getAccessToken: () => accessToken,
    refreshTokens: vi.fn(async () => (accessToken = "second-token")),
    onEvent: vi.fn(),
  };
  return { ...options, closeStream: openEventStream(options), getSocket: () => socket };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it("sends the access token in the first message and not in the URL", () => {
  const { createSocket, getSocket } = openTestStream();
  getSocket().emit("open");
  expect(createSocket).toHaveBeenCalledWith("wss://care.example/events");
  expect(getSocket().send).toHaveBeenCalledWith('{"access_token":"first-token"}');
});

it("delivers parsed events", () => {
  const { getSocket, onEvent } = openTestStream();
  getSocket().emit("message", { data: '{"type":"visit","id":"visit-1"}' });
  expect(onEvent).toHaveBeenCalledWith({ type: "visit", id: "visit-1" });
});

it("reconnects within the maximum delay after any number of failures", async () => {
  const { createSocket, getSocket, refreshTokens } = openTestStream();
  for (let failureCount = 1; failureCount <= 20; failureCount++) {
    getSocket().emit("close", { code: 1006 });
    await vi.advanceTimersByTimeAsync(15_000);
    expect(createSocket).toHaveBeenCalledTimes(failureCount + 1);
  }
  expect(refreshTokens).not.toHaveBeenCalled();
});

it("reconnects with a refreshed token after the server refuses the token", async () => {
  const { getSocket } = openTestStream();
  getSocket().emit("close", { code: 4401 });
  await vi.runAllTimersAsync();
  getSocket().emit("open");
  expect(getSocket().send).toHaveBeenCalledWith('{"access_token":"second-token"}');
});

it("reconnects after a failed token refresh", async () => {
  const { createSocket, getSocket, refreshTokens } = openTestStream();
  refreshTokens.mockRejectedValue(new Error("Network failure"));
  getSocket().emit("close", { code: 4401 });
  await vi.runAllTimersAsync();
  expect(createSocket).toHaveBeenCalledTimes(2);
});

it("does not reconnect when it is closed during a token refresh", async () => {
  const { closeStream, createSocket, getSocket } = openTestStream();
  getSocket().emit("close", { code: 4401 });
  closeStream();
  await vi.runAllTimersAsync();
  expect(createSocket).toHaveBeenCalledTimes(1);
});
