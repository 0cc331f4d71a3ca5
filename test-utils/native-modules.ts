// Each library's own replacement for its native module.
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

// jest-expo's expo-crypto returns nothing. The library's WebCrypto implementation really encrypts.
jest.mock("expo-crypto/build/ExpoCrypto", () =>
  jest.requireActual("expo-crypto/build/ExpoCrypto.web"),
);
jest.mock("expo-crypto/build/aes/ExpoCryptoAES", () =>
  jest.requireActual("expo-crypto/build/aes/ExpoCryptoAES.web"),
);
