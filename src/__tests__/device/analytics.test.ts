import { addEventListener, configure } from "@react-native-community/netinfo";
import { QUEUE_KEY, QUEUE_LIMIT } from "@/storage/analyticsQueue";
import { noteUse, runAnalytics } from "@/store/analytics";
import { deleteAllData } from "@/store/backup";
import { commit } from "@/store/commit";
import { openRecords } from "@/store/lifecycle";
import { changeSettings } from "@/store/settings";
import { aPerson } from "../support/builders";
import { phoneStorage } from "../support/phoneStorage";

const mockListeners = new Set();
jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(listener => {
    mockListeners.add(listener);
    return () => mockListeners.delete(listener);
  }),
}));
jest.mock("@/device/fonts", () => ({
  loadIcons: async () => {},
  loadTypeface: async () => "system",
}));

function recordingSink() {
  const waiting = [];
  return {
    received: [],
    refusing: false,
    enqueue: event => waiting.push(event),
    async flush() {
      const batch = waiting.splice(0);
      if (this.refusing) throw new Error("Refused");
      this.received.push(...batch);
    },
  };
}

const settle = () => jest.advanceTimersByTimeAsync(10);
const queued = () => JSON.parse(phoneStorage.disk.get(QUEUE_KEY) ?? "[]").map(event => event.name);
const addPerson = () => commit(() => ({ put: { staff: [aPerson("Mai")] } })).then(settle);
const optIn = analyticsOptIn => changeSettings({ analyticsOptIn }).then(settle);

function setNetwork(isConnected) {
  for (const listener of mockListeners) listener({ isConnected });
  return settle();
}

let sink, stop;

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  await openRecords();
  sink = recordingSink();
  stop = runAnalytics(sink);
});

afterEach(() => (stop(), settle()));

test("it is off by default: nothing is queued and the network is not watched", async () => {
  await addPerson();
  expect(queued()).toEqual([]);
  expect(addEventListener).not.toHaveBeenCalled();
});

test("NetInfo's own request is switched off before it is subscribed to", async () => {
  await optIn(true);
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
    addEventListener.mock.invocationCallOrder[0]
  );
});

test("events wait offline and through a restart, and go once when the network returns", async () => {
  await optIn(true);
  await addPerson();
  await setNetwork(false);
  expect([queued(), sink.received]).toEqual([["changed.staff"], []]);

  stop();
  stop = runAnalytics(sink);
  await settle();
  await setNetwork(true);
  await setNetwork(true);
  expect(sink.received).toEqual([
    { name: "changed.staff", day: expect.stringMatching(/^\d{4}-\d\d-\d\d$/) },
  ]);
  expect(queued()).toEqual([]);
});

test("events that the sink refuses stay queued", async () => {
  await optIn(true);
  await addPerson();
  sink.refusing = true;
  await setNetwork(true);
  expect(queued()).toEqual(["changed.staff"]);
  sink.refusing = false;
  await setNetwork(true);
  expect(sink.received).toHaveLength(1);
});

test("a full queue drops its oldest events", async () => {
  await optIn(true);
  noteUse("backupRestored");
  for (let count = 0; count < QUEUE_LIMIT; count += 1) noteUse("backupMade");
  await settle();
  expect(queued()).toEqual(Array(QUEUE_LIMIT).fill("backupMade"));
});

test("opting out empties the queue and stops watching the network", async () => {
  await optIn(true);
  await addPerson();
  await optIn(false);
  await addPerson();
  expect(phoneStorage.disk.has(QUEUE_KEY)).toBe(false);
  expect(mockListeners.size).toBe(0);
});

test("Delete all data empties the queue", async () => {
  await optIn(true);
  await addPerson();
  await deleteAllData();
  await settle();
  expect(phoneStorage.disk.has(QUEUE_KEY)).toBe(false);
});
