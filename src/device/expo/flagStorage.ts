import AsyncStorage from "@react-native-async-storage/async-storage";

import type { FlagStorage } from "../device";

const KEY = "flags";

export const flagStorage: FlagStorage = {
  read: () => AsyncStorage.getItem(KEY),
  write: (text) => AsyncStorage.setItem(KEY, text),
};
