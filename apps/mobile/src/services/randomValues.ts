import { getRandomValues } from "expo-crypto";

// uuid needs this, and Hermes has none.
globalThis.crypto ??= { getRandomValues } as Crypto;
