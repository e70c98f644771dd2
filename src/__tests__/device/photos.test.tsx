import { ImageManipulator } from "expo-image-manipulator";
import * as picker from "expo-image-picker";
import { Linking, Platform } from "react-native";
import { launch, relaunch, screen, storedData, tap, type } from "../support/app";
import { disk } from "../support/phoneFiles";

jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: jest.fn() },
}));

/** A picture in the cache. Its "JPEG" holds the resize and the options that made it. */
function aPicture(width, height) {
  const uri = "file:///cache/original.heic";
  disk.files.set(uri, Buffer.from("original"));
  const context = resize => ({
    resize: context,
    renderAsync: async () => ({
      width,
      height,
      async saveAsync({ format, compress }) {
        const jpeg = Buffer.from(JSON.stringify({ resize, format, compress }));
        disk.files.set("file:///cache/small.jpg", jpeg);
        return { uri: "file:///cache/small.jpg", base64: jpeg.toString("base64") };
      },
    }),
  });
  ImageManipulator.manipulate.mockImplementation(() => context());
  return { canceled: false, assets: [{ uri }] };
}

async function addPhoto(source) {
  await launch({ url: "/staff/new" });
  await type("Name", "Mai");
  await tap("Add a photo");
  await tap(source);
}

async function storedPhoto() {
  const [{ photoFile }] = (await storedData()).staff;
  expect(disk.namesIn("documents/photos")).toEqual([photoFile]);
  return JSON.parse(disk.files.get(`file:///documents/photos/${photoFile}`));
}

beforeEach(() =>
  picker.requestCameraPermissionsAsync.mockReset().mockResolvedValue({ granted: true })
);

test.each([
  [4000, 3000, { width: 800 }],
  [3000, 4000, { height: 800 }],
  [640, 480, undefined],
])("a %d by %d picture is stored as a JPEG of at most 800", async (width, height, resize) => {
  picker.launchImageLibraryAsync.mockResolvedValue(aPicture(width, height));
  await addPhoto("Choose from gallery");
  await tap("Save");
  expect(await storedPhoto()).toEqual({ resize, format: "jpeg", compress: 0.7 });
  expect(disk.namesIn("cache")).toEqual([]);
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test("a refused camera offers the settings, and the photo stays optional", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await addPhoto("Take a photo");
  await tap("Open settings");
  await tap("Save");
  expect(openSettings).toHaveBeenCalled();
  expect((await storedData()).staff).toEqual([
    expect.not.objectContaining({ photoFile: expect.anything() }),
  ]);
});

test("refused storage, which an old Android's camera needs, also offers the settings", async () => {
  picker.launchCameraAsync.mockRejectedValueOnce({ code: "ERR_USER_REJECTED_PERMISSIONS" });
  await addPhoto("Take a photo");
  expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();
});

test("cancelling changes nothing, and a picture that cannot be read says so", async () => {
  picker.launchCameraAsync
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockRejectedValueOnce(new Error("no camera"));
  await addPhoto("Take a photo");
  expect(screen.queryByTestId("toast")).toBeNull();
  await tap("Add a photo");
  await tap("Take a photo");
  expect(screen.getByTestId("toast")).toHaveTextContent(/could not be used/);
});

test("a full disk saves neither the photo nor the person, and a second try saves both", async () => {
  picker.launchCameraAsync.mockResolvedValue(aPicture(640, 480));
  await addPhoto("Take a photo");
  disk.full = true;
  await tap("Save");
  expect([disk.namesIn("documents/photos"), (await storedData()).staff]).toEqual([[], []]);
  disk.full = false;
  await tap("Save");
  expect(await storedPhoto()).toMatchObject({ format: "jpeg" });
});

if (Platform.OS === "android") {
  test("the form and its photo come back if the app is destroyed behind the camera", async () => {
    picker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
    await addPhoto("Take a photo");
    picker.getPendingResultAsync.mockResolvedValue(aPicture(640, 480));
    await relaunch();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Mai");
    await tap("Save");
    expect(await storedPhoto()).toMatchObject({ format: "jpeg" });
  });
}
