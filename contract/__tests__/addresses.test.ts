import { requireApiUrl } from "../src/addresses";

test.each([
  "https://api.example.org",
  "http://localhost:4000",
  "http://127.0.0.1",
  "http://[::1]:4000",
])("the app accepts the API address %s", (apiUrl) => {
  expect(requireApiUrl(apiUrl)).toBe(apiUrl);
});

test.each([
  undefined,
  "api.example.org",
  "http://api.example.org",
  "http://127.0.0.1.example.org",
  "http://localhost@example.org",
])("the app refuses the API address %s", (apiUrl) => {
  expect(() => requireApiUrl(apiUrl)).toThrow("EXPO_PUBLIC_API_URL");
});
