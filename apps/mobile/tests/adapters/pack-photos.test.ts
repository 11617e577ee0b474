import { ImageManipulator } from "expo-image-manipulator";

import { deviceFileStore } from "@/adapters/device/file-store";
import { compressPhoto } from "@/adapters/device/photo-compression";

const mockFiles = new Map<string, Uint8Array>();

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

jest.mock("expo-file-system", () => ({
  Paths: { document: "document" },
  File: function MockFile(...segments: string[]) {
    const path = segments.join("/");
    return {
      get exists() {
        return mockFiles.has(path);
      },
      write: (content: Uint8Array) => void mockFiles.set(path, content),
      bytes: async () => mockFiles.get(path),
      delete() {
        if (!mockFiles.delete(path)) throw new Error(`${path} does not exist`);
      },
    };
  },
}));

function capturePhoto(width: number, height: number) {
  const saveAsync = jest.fn(async () => {
    mockFiles.set("cache/resized.jpg", Uint8Array.of(2));
    return { uri: "cache/resized.jpg" };
  });
  const context = {
    rotate: jest.fn(),
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  mockFiles.set("cache/camera.jpg", Uint8Array.of(1));
  return { photo: { uri: "cache/camera.jpg" }, context, saveAsync };
}

beforeEach(() => mockFiles.clear());

it.each([
  { width: 3000, height: 4000, expectedHeight: 1600, rotationCount: 0 },
  { width: 4000, height: 3000, expectedHeight: 1600, rotationCount: 1 },
  { width: 600, height: 800, expectedHeight: 800, rotationCount: 0 },
])("makes a $width by $height photo portrait and $expectedHeight high", async (testCase) => {
  const { photo, context } = capturePhoto(testCase.width, testCase.height);
  await compressPhoto(photo);
  expect(context.rotate).toHaveBeenCalledTimes(testCase.rotationCount);
  expect(context.resize).toHaveBeenCalledWith({ height: testCase.expectedHeight });
});

it("returns the resized bytes and deletes both unencrypted files", async () => {
  expect(await compressPhoto(capturePhoto(3000, 4000).photo)).toEqual(Uint8Array.of(2));
  expect(mockFiles.size).toBe(0);
});

it("deletes the camera's file when compression fails", async () => {
  const { photo, saveAsync } = capturePhoto(3000, 4000);
  saveAsync.mockRejectedValue(new Error("No space left on device"));
  await expect(compressPhoto(photo)).rejects.toThrow("No space");
  expect(mockFiles.size).toBe(0);
});

it("stores files in the document directory, which the system does not empty", async () => {
  await deviceFileStore.writeFile("photo", Uint8Array.of(3));
  expect([...mockFiles.keys()]).toEqual(["document/photo"]);
});

it("ignores the removal of a missing file", async () => {
  await expect(deviceFileStore.removeFile("missing")).resolves.toBeUndefined();
});

it("creates an upload part with the members that expo/fetch reads", async () => {
  const part = deviceFileStore.createUploadPart(Uint8Array.of(4));
  expect(part).toMatchObject({ name: "photo.jpg", type: "image/jpeg" });
  expect(await part.bytes()).toEqual(Uint8Array.of(4));
});
