import { readConfiguration } from "@/adapters/device/configuration";

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

test("the API address comes from Metro's environment, without a trailing slash", () => {
  process.env.EXPO_PUBLIC_API_URL = "https://care.example.com/";
  expect(readConfiguration().apiUrl).toBe("https://care.example.com");
});

test("the error for a missing API address names the variable", () => {
  process.env.EXPO_PUBLIC_API_URL = "";
  expect(readConfiguration).toThrow("EXPO_PUBLIC_API_URL");
});
